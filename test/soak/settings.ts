export const settings = {
  host: '127.0.0.1',
  port: 0,
  secret: 'a secret that only the soak knows, long enough for HS256',
  publicUrl: 'https://taxi.example.com',
  company: { name: 'Resort Taxi', gstNumber: '123456789 RT0001', phone: '+16045550100' },
  logLevel: 'error',
};
