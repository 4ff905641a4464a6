import { randomBytes } from 'node:crypto';
import { cp, mkdir, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { text } from 'node:stream/consumers';
import getPort from 'get-port';
import { SMTPServer } from 'smtp-server';
import {
  createDatabase,
  createDatabaseName,
  dropDatabase,
  getDatabaseUrl,
} from '../scripts/database';
import { ServiceProcess } from '../scripts/ServiceProcess';

const BUILD_DIRECTORY = path.resolve(__dirname, '../build/server');
const BUCKET = 'photos';
const S3_USER = 'larderly';

/** The release build, outside the checkout, as two processes with PostgreSQL, MinIO and SMTP on loopback. */
export class Deployment {
  readonly databaseName = createDatabaseName('faults');
  readonly receivedMails: string[] = [];
  readonly servers: ServiceProcess[] = [];
  directory!: string;
  s3!: ServiceProcess;

  private readonly secret = randomBytes(16).toString('hex');
  private readonly smtp = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    onData: async (stream, _session, finish) => {
      this.receivedMails.push(await text(stream));
      finish();
    },
  });
  private smtpPort!: number;

  async start() {
    this.directory = await mkdtemp(path.join(tmpdir(), 'larderly-faults-'));
    await cp(BUILD_DIRECTORY, path.join(this.directory, 'server'), {
      recursive: true,
    });
    await createDatabase(this.databaseName);
    this.smtpPort = await getPort();
    this.smtp.listen(this.smtpPort, '127.0.0.1');
    await this.startS3();
    // Starting together on an empty database also tests the migration lock.
    await Promise.all([this.addServer(), this.addServer()]);
  }

  async addServer(databaseName = this.databaseName): Promise<ServiceProcess> {
    const port = await getPort();
    const serverDirectory = path.join(this.directory, 'server');
    const server = new ServiceProcess({
      command: [path.join(serverDirectory, 'larderly-server')],
      url: `http://127.0.0.1:${port}`,
      environment: {
        PORT: String(port),
        DATABASE_URL: getDatabaseUrl(databaseName),
        TOKEN_SIGNING_KEY: this.secret,
        OCR_RUNTIME_LIBRARY: path.join(serverDirectory, 'libonnxruntime.so.1'),
        OCR_MODEL_DIRECTORY: path.join(serverDirectory, 'models'),
        S3_ENDPOINT: this.s3.url,
        S3_BUCKET: BUCKET,
        S3_ACCESS_KEY_ID: S3_USER,
        S3_SECRET_ACCESS_KEY: this.secret,
        SMTP_HOST: '127.0.0.1',
        SMTP_PORT: String(this.smtpPort),
        SMTP_TLS: 'none',
        SMTP_FROM: 'Larderly <hello@example.com>',
        RATE_LIMIT_SIGN_UP: '1000',
        RATE_LIMIT_UPLOAD: '1000',
      },
    });
    this.servers.push(server);
    await server.start();
    return server;
  }

  async stop() {
    await Promise.all(this.servers.map(server => server.stop()));
    await this.s3?.stop();
    this.smtp.close();
    await dropDatabase(this.databaseName);
    await rm(this.directory, { recursive: true });
  }

  private async startS3() {
    const dataDirectory = path.join(this.directory, 's3');
    // MinIO serves each top-level directory as a bucket.
    await mkdir(path.join(dataDirectory, BUCKET), { recursive: true });
    const address = `127.0.0.1:${await getPort()}`;
    this.s3 = new ServiceProcess({
      command: [
        'minio',
        'server',
        '--quiet',
        '--address',
        address,
        dataDirectory,
      ],
      url: `http://${address}`,
      healthPath: '/minio/health/cluster',
      environment: {
        HOME: this.directory,
        MINIO_ROOT_USER: S3_USER,
        MINIO_ROOT_PASSWORD: this.secret,
        MINIO_BROWSER: 'off',
        MINIO_UPDATE: 'off',
      },
    });
    await this.s3.start();
  }
}
