import SignedIn from '../components/account/SignedIn.js';
import ReviewPage from '../components/reports/ReviewPage.js';

export default function ReviewScreen() {
  return (
    <SignedIn>
      <ReviewPage />
    </SignedIn>
  );
}
