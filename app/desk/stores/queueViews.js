const ofOpen = (title, count, query = () => ({})) => ({
  count,
  query: (email) => ({ open: true, ...query(email) }),
  title,
});

/** The queue's ready-made lists. `count` reads the reply of /admin/queue. */
export default {
  open: ofOpen('Open', ({ open }) => open),
  urgent: ofOpen(
    'Urgent',
    ({ byPriority }) => byPriority.urgent,
    () => ({ priority: 'urgent' }),
  ),
  mine: ofOpen(
    'Mine',
    ({ mine }) => mine,
    (assignee) => ({ assignee }),
  ),
  unassigned: ofOpen(
    'Unassigned',
    ({ unassigned }) => unassigned,
    () => ({ assigned: false }),
  ),
  unread: ofOpen(
    'Added to',
    ({ unread }) => unread,
    () => ({ unread: true }),
  ),
  late: ofOpen(
    'Filed late',
    ({ late }) => late,
    () => ({ late: true }),
  ),
  all: { query: () => ({}), title: 'All' },
};
