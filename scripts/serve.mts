import { startStaticServer } from './static-server.mts';

const { origin } = await startStaticServer(process.argv[2] ?? 'dist', Number(process.env.PORT ?? 4173));
console.log(`Serving on ${origin}`);
