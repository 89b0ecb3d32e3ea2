import { countPurge, purgeReports } from '../review/purge/purge.js';
import { withProgress } from './progress.js';
import { withExistingDatabase } from './withDatabase.js';

const reports = (count) =>
  `${count.toLocaleString('en-US')} report${count === 1 ? '' : 's'}`;

export const purge = withExistingDatabase(
  async (services, { before, dryRun }) => {
    const { erasable, held } = await countPurge(services.db, before);
    if (dryRun) {
      console.log(`Would erase ${reports(erasable)} closed before ${before}.`);
    } else {
      const erased = await withProgress((show) =>
        purgeReports(services, before, (count) =>
          show(`Erased ${count} of ${reports(erasable)}`),
        ),
      );
      console.log(`Erased ${reports(erased)} closed before ${before}.`);
    }
    if (held > 0) console.log(`Kept on hold: ${reports(held)}.`);
  },
);
