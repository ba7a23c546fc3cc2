import { mkdir } from 'node:fs/promises';
import pTimeout from 'p-timeout';
import type { DestinationStream } from 'pino';
import { createFeatures, gate, type OutsideServices } from './features/index';
import { migrations as releasedMigrations } from './migrations/index';
import { nightlyBackup } from './platform/backups/nightly';
import { openDatabase } from './platform/database/database';
import { migrate } from './platform/database/migrate';
import type { Migration } from './platform/database/schema';
import { openFileStore } from './platform/files/file-store';
import { createHttpServer } from './platform/http/http-server';
import { drain, listen } from './platform/http/lifecycle';
import { TopicBus } from './platform/live/topic-bus';
import { createLog } from './platform/log';
import { createMailer } from './platform/mail';
import { Pipeline } from './platform/pipeline/pipeline';
import { prunePlatform } from './platform/pruning';
import { createRateLimits } from './platform/rate-limits';
import { createSealer } from './platform/sealing';
import { loadSecret } from './platform/secrets';
import { localUrl, type Settings } from './platform/settings';

/** A job that is cut off runs again when its claim lapses. */
const JOB_PATIENCE_MS = 10_000;

export interface ServerOptions extends OutsideServices {
  /** The app's web build. Without it only the API is served. */
  webFolder?: string;
  clock?: () => Date;
  logTo?: DestinationStream;
  migrations?: Migration[];
}

/** Puts the platform and the features together, and listens. */
export async function startServer(settings: Settings, options: ServerOptions = {}) {
  const closers: (() => unknown)[] = [];
  async function stop() {
    for (const close of closers.splice(0).reverse()) await close();
  }
  try {
    return { ...(await assemble(settings, options, (close) => closers.push(close))), stop };
  } catch (error) {
    await stop();
    throw error;
  }
}

async function assemble(settings: Settings, options: ServerOptions, atStop: (close: () => unknown) => void) {
  const { clock = () => new Date(), migrations = releasedMigrations } = options;
  const log = createLog(settings, options.logTo);
  const features = [...createFeatures(settings, options), [prunePlatform, nightlyBackup]];

  await mkdir(settings.DATA_DIR, { recursive: true, mode: 0o700 });
  if (!settings.DATABASE_URL) atStop((await import('./platform/database/folder-lock')).lockFolder(settings));
  const files = await openFileStore(settings);
  const database = await openDatabase(settings, log);
  atStop(() => database.close());
  await migrate(database, migrations, async ({ name }) => {
    if (settings.UPGRADE_BACKUP === 'off') return;
    const { keepBackup } = await import('./platform/backups/backup');
    await keepBackup(settings, database, `before-${name}`, migrations);
  });

  const topics = new TopicBus(database);
  await topics.listen();
  atStop(() => topics.close());
  let url = localUrl(settings.HOST, settings.PORT);
  const services = {
    settings,
    log,
    longReader: database.longReader,
    files,
    sealer: createSealer(database, files),
    mailer: createMailer(settings),
    publicUrl: () => settings.PUBLIC_URL ?? url,
    rateLimits: createRateLimits(settings.RATE_LIMITS === 'on', database),
    sessionSecret: await loadSecret(database, 'session'),
  };
  const pipeline = new Pipeline({ database, topics, gate, features, clock, services });
  atStop(() => pTimeout(pipeline.jobs.stop(), { milliseconds: JOB_PATIENCE_MS, message: false }));

  const live = { gate, topics, reading: () => pipeline.reading() };
  const http = await createHttpServer(pipeline, features, live, options.webFolder);
  atStop(() => drain(http));
  url = await listen(http, settings);
  await pipeline.jobs.start();
  return { url, database, pipeline };
}
