export default function tearDownDatabases() {
  return globalThis.dropTestDatabases();
}
