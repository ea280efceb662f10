import { buffer } from 'node:stream/consumers';
import PostalMime from 'postal-mime';
import { SMTPServer, type SMTPServerDataStream, type SMTPServerSession } from 'smtp-server';
import type { MailMessage } from '../src/mail/mail.service.js';
import { listenOnLoopback, LOOPBACK_HOST } from './network.js';

/** An SMTP server on the loopback interface that keeps messages in memory and delivers none. */
export class FakeSmtpServer {
  isRejecting = false;

  private readonly messages: MailMessage[] = [];
  private readonly smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onMailFrom: (_address, _session, callback) => callback(this.isRejecting ? new Error('isRejecting is set') : null),
    onData: (stream, session, callback) => {
      this.storeMessage(stream, session).then(() => callback(), callback);
    },
  });

  constructor(private readonly onMessage?: (message: MailMessage) => void) {}

  /** Listens on an ephemeral port and returns the value for SMTP_URL. */
  async start(): Promise<string> {
    const port = await listenOnLoopback(this.smtpServer.server, 0);
    return `smtp://${LOOPBACK_HOST}:${port}`;
  }

  stop(): Promise<void> {
    return new Promise((resolve) => this.smtpServer.close(resolve));
  }

  /** Newest last. */
  findMessages(recipient: string): MailMessage[] {
    return this.messages.filter(({ to }) => to === recipient.trim().toLowerCase());
  }

  private async storeMessage(stream: SMTPServerDataStream, session: SMTPServerSession): Promise<void> {
    const { subject = '', text = '' } = await PostalMime.parse(await buffer(stream));
    for (const { address } of session.envelope.rcptTo) {
      const message = { to: address, subject, text };
      this.messages.push(message);
      this.onMessage?.(message);
    }
  }
}
