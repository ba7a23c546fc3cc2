import { mkdir } from 'node:fs/promises';
import type { AddressInfo } from 'node:net';
import path from 'node:path';
import { pino, type DestinationStream } from 'pino';
import { createFeatures, gate, type OutsideServices } from './features/index';
import { migrations } from './migrations/index';
import { openDatabase } from './platform/database/database';
import { folderFileStore } from './platform/files';
import { createHttpServer } from './platform/http/http-server';
import { TopicBus } from './platform/live/topic-bus';
import { createMailer } from './platform/mail';
import { Pipeline } from './platform/pipeline/pipeline';
import { createRateLimits } from './platform/rate-limits';
import { loadSealer } from './platform/sealing';
import { loadSecret } from './platform/secrets';
import { localUrl, StartError, type Settings } from './platform/settings';

export interface ServerOptions extends OutsideServices {
  /** The app's web build. Without it only the API is served. */
  webFolder?: string;
  clock?: () => Date;
  logTo?: DestinationStream;
}

/** Puts the platform and the features together, and listens. */
export async function startServer(settings: Settings, options: ServerOptions = {}) {
  const log = pino({ level: settings.LOG_LEVEL }, options.logTo);
  const features = createFeatures(settings, options);
  await mkdir(settings.DATA_DIR, { recursive: true, mode: 0o700 });
  const database = await openDatabase(settings, migrations, log);
  let url = localUrl(settings.HOST, settings.PORT);
  const topics = new TopicBus(database);
  const pipeline = new Pipeline({
    database,
    topics,
    gate,
    features,
    clock: options.clock ?? (() => new Date()),
    services: {
      settings,
      log,
      longReader: database.longReader,
      files: folderFileStore(path.join(settings.DATA_DIR, 'files')),
      sealer: await loadSealer(settings),
      mailer: createMailer(settings),
      publicUrl: () => settings.PUBLIC_URL ?? url,
      rateLimits: createRateLimits(settings.RATE_LIMITS === 'on'),
      sessionSecret: await loadSecret(database, 'session'),
    },
  });
  const http = await createHttpServer(
    pipeline,
    features,
    { gate, topics, reading: () => pipeline.reading() },
    options.webFolder,
  );

  async function stop() {
    await http.close();
    await pipeline.jobs.stop();
    topics.close();
    await database.close();
  }

  try {
    await http.listen({ host: settings.HOST, port: settings.PORT });
  } catch (error) {
    await stop();
    if ((error as NodeJS.ErrnoException).code !== 'EADDRINUSE') throw error;
    throw new StartError(`Port ${settings.PORT} is in use. Stop what is using it, or set PORT to another.`);
  }
  url = localUrl(settings.HOST, (http.server.address() as AddressInfo).port);
  pipeline.jobs.start();
  return { url, database, pipeline, stop };
}
