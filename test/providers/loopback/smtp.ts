import { once } from 'node:events';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

const refusals = {
  'nobody@example.com': [550, '5.1.1 No such user'],
  'greylisted@example.com': [451, '4.7.1 Try again later'],
  'no-relay@example.com': [554, '5.7.1 Relay access denied'],
};

/** A real SMTP server that asks for a login and keeps what it receives. */
export async function startSmtp() {
  const received = [];
  const smtp = new SMTPServer({
    disabledCommands: ['STARTTLS'],
    allowInsecureAuth: true,
    disableReverseLookup: true,
    closeTimeout: 1,
    onAuth({ username, password }, _session, done) {
      if (username === 'taxi' && password === 'p@ss word') done(null, { user: username });
      else done(new Error('Wrong login'));
    },
    onRcptTo({ address }, _session, done) {
      const [responseCode, message] = refusals[address] ?? [];
      done(responseCode && Object.assign(new Error(message), { responseCode }));
    },
    onData(stream, { envelope }, done) {
      const recipients = envelope.rcptTo.map(({ address }) => address);
      // Parsing fails if the sender's process is stopped in mid-message.
      simpleParser(stream).then((mail) => {
        received.push({ ...mail, recipients });
        done();
      }, done);
    },
  });
  await once(smtp.listen(0, '127.0.0.1'), 'listening');

  return {
    url: `smtp://taxi:p%40ss%20word@127.0.0.1:${smtp.server.address().port}`,
    to: (address) => received.filter(({ recipients }) => recipients.includes(address)),
    stop: () => new Promise((resolve) => smtp.close(resolve)),
  };
}
