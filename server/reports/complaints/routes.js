import filingRoutes from './filingRoutes.js';
import followUpRoutes from './followUpRoutes.js';
import uploads from './uploads/plugin.js';

export default async function complaintRoutes(app) {
  app.register(uploads);
  app.register(filingRoutes);
  app.register(followUpRoutes);
}
