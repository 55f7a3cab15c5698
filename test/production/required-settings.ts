export const requiredSettings = {
  DATABASE_URL: 'postgres://taxi@127.0.0.1/taxi',
  SECRET: 'a secret of thirty-two characters or more',
  PUBLIC_URL: 'https://taxi.example.com',
  COMPANY_NAME: 'Valley Cabs',
  COMPANY_GST_NUMBER: '123456789 RT0001',
  COMPANY_PHONE: '(604) 555-0100',
  SMTP_URL: 'smtps://taxi:password@mail.example.com',
  MAIL_FROM: 'rides@example.com',
  OSRM_URL: 'http://osrm:5000/',
};
