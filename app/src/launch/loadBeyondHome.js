import * as beyondHome from './beyondHome.js';

export default async function loadBeyondHome() {
  return beyondHome;
}
