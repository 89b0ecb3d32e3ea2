import filingRoute from './filingRoute.js';
import statusRoute from './statusRoute.js';

export default async function complaintRoutes(app) {
  app.register(filingRoute);
  app.register(statusRoute);
}
