export const routes = require.context('./app');
