import compress from '@fastify/compress';
import * as z from 'zod';
import {
  MAX_TILE_ZOOM,
  STREET_KINDS,
  TILE_EXTENT,
  tileId,
} from '../../../rules/streetTiles.js';
import { tileParts } from './queries.js';
import { joinTile } from './tiles.js';

const upTo = (max) => z.coerce.number().int().min(0).max(max);

const street = z.object({
  kind: z.enum(STREET_KINDS),
  lines: z
    .array(z.array(z.number()))
    .describe(
      `Each line is x, y, x, y… from the tile's top left corner (0) to its far edges (${TILE_EXTENT}).`,
    ),
  name: z.string().describe('Empty if it has none.'),
});

const schema = {
  summary: "The streets of a web map's tile",
  description: `Highways when far out, and every street at zoom ${MAX_TILE_ZOOM}. Empty where none were imported. Source: U.S. Census Bureau, TIGER/Line.`,
  tags: ['Businesses'],
  params: z.object({
    z: upTo(MAX_TILE_ZOOM),
    x: upTo(2 ** MAX_TILE_ZOOM - 1),
    y: upTo(2 ** MAX_TILE_ZOOM - 1),
  }),
  response: { 200: z.object({ streets: z.array(street) }) },
};

export default async function streetRoutes(app) {
  await app.register(compress, {
    encodings: ['gzip'],
    globalDecompression: false,
    // A tile takes less time to compress than to hand to another thread.
    syncThreshold: 64 * 1024,
  });

  // Like every reply this is `no-store`: a cached tile would tell where one looked.
  app.get('/streets/:z/:x/:y', { schema }, async ({ params }, reply) =>
    reply
      .type('application/json; charset=utf-8')
      .send(joinTile(await tileParts(app.db, tileId(params)))),
  );
}
