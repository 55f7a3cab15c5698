import { tsImport } from 'tsx/esm/api';

export default async function setUpDatabases() {
  const { default: createTemplateDatabase } = await tsImport(
    '../support/template-database.ts',
    import.meta.url,
  );
  globalThis.dropTestDatabases = await createTemplateDatabase();
}
