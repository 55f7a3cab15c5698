import { build, type Plugin } from 'esbuild';

/**
 * Libraries stay in node_modules, where some keep data files. The exception is one that npm put
 * inside a workspace: from dist/, Node would find another version of it, or none.
 */
function leaveLibrariesOut(project: string): Plugin {
  return {
    name: 'leave-libraries-out',
    setup(bundler) {
      bundler.onResolve({ filter: /^[^./]/ }, async ({ path, kind, resolveDir, pluginData }) => {
        if (pluginData === 'probe' || path.startsWith('@resort-taxi/')) return null;
        const probe = { kind, pluginData: 'probe' };
        const wanted = await bundler.resolve(path, { ...probe, resolveDir });
        const found = await bundler.resolve(path, { ...probe, resolveDir: project });
        return found.errors.length === 0 && found.path === wanted.path ? { external: true } : null;
      });
    },
  };
}

export async function bundleServer(project: string, outdir: string): Promise<void> {
  await build({
    absWorkingDir: project,
    entryPoints: ['./production/main.ts', './production/first-agent.ts'],
    outdir,
    bundle: true,
    platform: 'node',
    target: 'node20.19',
    format: 'esm',
    sourcemap: true,
    plugins: [leaveLibrariesOut(project)],
    // Bundled CommonJS libraries call require(), which an ES module lacks.
    banner: {
      js: "const require = process.getBuiltinModule('module').createRequire(import.meta.url);",
    },
  });
}
