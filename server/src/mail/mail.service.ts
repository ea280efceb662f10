import { Inject, Injectable, Logger, ServiceUnavailableException } from '@nestjs/common';
import { createTransport, type Transporter } from 'nodemailer';
import { SETTINGS, type Settings } from '../settings/settings.js';

const SMTP_TIMEOUT_MS = 10_000;

export type MailMessage = { to: string; subject: string; text: string };

@Injectable()
export class MailService {
  private readonly logger = new Logger(MailService.name);
  private readonly transporter: Transporter;

  constructor(@Inject(SETTINGS) settings: Settings) {
    this.transporter = createTransport(
      {
        url: settings.smtpUrl,
        connectionTimeout: SMTP_TIMEOUT_MS,
        greetingTimeout: SMTP_TIMEOUT_MS,
        socketTimeout: SMTP_TIMEOUT_MS,
      },
      { from: settings.mailFrom },
    );
  }

  async sendMessage(message: MailMessage): Promise<void> {
    try {
      await this.transporter.sendMail(message);
    } catch (error) {
      this.logger.error(error);
      throw new ServiceUnavailableException('the SMTP server did not accept the message', { cause: error });
    }
  }
}
