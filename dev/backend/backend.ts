import { type ApiServer, type BuildProfile, startApiServer } from './api-server';
import { createDatabaseIfMissing } from './database';
import { LOOPBACK_HOST } from './network';
import { type FakeSmtpServer, startSmtpServer } from './smtp-server';
import { startScheduleSource } from '../schedule-source/server';

interface BackendOptions {
  databaseUrl: string;
  host?: string;
  port: number;
  /** The origin of the browser preview. */
  appOrigin: string;
  jwtSecret: string;
  profile?: BuildProfile;
  scheduleSourcePort?: number;
  /** Replaces the fake schedule source. */
  scheduleSourceUrl?: string;
  onCode?: (email: string, code: string) => void;
}

/** The real server, with the fakes of the services that it calls. */
export interface Backend {
  apiUrl: string;
  databaseUrl: string;
  scheduleSourceUrl: string;
  smtpServer: FakeSmtpServer;
  apiServer: ApiServer;
  /** Starts the server again after `apiServer.stop()`, at the same address. */
  restartApiServer(): Promise<void>;
  stop(): Promise<void>;
}

export async function startBackend(options: BackendOptions): Promise<Backend> {
  const { databaseUrl, host = LOOPBACK_HOST, port, profile = 'debug' } = options;
  await createDatabaseIfMissing(databaseUrl);
  const smtpServer = await startSmtpServer(options.onCode);
  const scheduleSource = await startScheduleSource({ port: options.scheduleSourcePort ?? 0 });
  const apiUrl = `http://${host}:${port}`;
  const environment = {
    DATABASE_URL: databaseUrl,
    BIND_ADDRESS: `${host}:${port}`,
    PUBLIC_BASE_URL: apiUrl,
    JWT_SECRET: options.jwtSecret,
    SMTP_URL: smtpServer.url,
    MAIL_FROM: 'Homestand <no-reply@homestand.example>',
    MAIL_HOURLY_LIMIT: '100000',
    SCHEDULE_SOURCE_URL: options.scheduleSourceUrl ?? scheduleSource.url,
    CORS_ORIGINS: options.appOrigin,
  };
  const startServer = (): Promise<ApiServer> =>
    startApiServer({ url: apiUrl, profile, environment });

  const backend: Backend = {
    apiUrl,
    databaseUrl,
    scheduleSourceUrl: scheduleSource.url,
    smtpServer,
    apiServer: await startServer(),
    async restartApiServer() {
      backend.apiServer = await startServer();
    },
    async stop() {
      await backend.apiServer.stop();
      smtpServer.close();
      await scheduleSource.close();
    },
  };
  return backend;
}
