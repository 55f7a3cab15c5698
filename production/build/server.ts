import { build, type Plugin } from 'esbuild';

const PRODUCTION_ENTRY_POINTS = ['./production/main.ts', './production/first-agent.ts'];

/**
 * Packages stay in node_modules, because some load data files or native addons. The exception is
 * one that npm nested in a workspace: from dist/, Node would resolve another version of it, or none.
 */
function externalizePackages(projectDirectory: string): Plugin {
  return {
    name: 'externalize-packages',
    setup(bundler) {
      bundler.onResolve({ filter: /^[^./]/ }, async ({ path, kind, resolveDir, pluginData }) => {
        if (pluginData === 'probe' || path.startsWith('@resort-taxi/')) return null;
        const probe = { kind, pluginData: 'probe' };
        const fromImporter = await bundler.resolve(path, { ...probe, resolveDir });
        const fromRoot = await bundler.resolve(path, { ...probe, resolveDir: projectDirectory });
        const isHoisted = fromRoot.errors.length === 0 && fromRoot.path === fromImporter.path;
        return isHoisted ? { external: true } : null;
      });
    },
  };
}

/** `entryPoints` are relative to `projectDirectory`, and start with `./`. */
export async function bundleServer(
  projectDirectory: string,
  outputDirectory: string,
  entryPoints: string[] = PRODUCTION_ENTRY_POINTS,
): Promise<void> {
  await build({
    absWorkingDir: projectDirectory,
    entryPoints,
    outdir: outputDirectory,
    bundle: true,
    platform: 'node',
    target: 'node20.19',
    format: 'esm',
    sourcemap: true,
    plugins: [externalizePackages(projectDirectory)],
    // Bundled CommonJS libraries call require(), which an ES module lacks.
    banner: {
      js: "const require = process.getBuiltinModule('module').createRequire(import.meta.url);",
    },
  });
}
