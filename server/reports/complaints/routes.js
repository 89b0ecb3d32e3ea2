import filingRoutes from './filingRoutes.js';
import statusRoute from './statusRoute.js';
import threadRoutes from './threadRoutes.js';
import uploads from './uploads/plugin.js';

export default async function complaintRoutes(app) {
  app.register(uploads);
  app.register(filingRoutes);
  app.register(statusRoute);
  app.register(threadRoutes);
}
