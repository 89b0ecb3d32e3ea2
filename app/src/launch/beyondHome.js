// All that Home can be drawn without. A browser fetches it once Home shows.
import './withoutEval.js';

export { default as AppToast } from '../components/AppToast.js';
export { default as HomeNotices } from '../components/home/HomeNotices.js';
export { default as routes, onNavigate } from '../screens/routes.js';
export { default as AppStores } from '../stores/AppStores.js';
