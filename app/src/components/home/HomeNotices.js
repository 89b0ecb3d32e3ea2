import TrialNotice from '../TrialNotice.js';
import UnsentNotices from './UnsentNotices.js';

export default function HomeNotices() {
  return (
    <>
      <UnsentNotices />
      <TrialNotice />
    </>
  );
}
