import { fireEvent, render, screen } from '@testing-library/react-native';
import { Share } from 'react-native';
import { NOT_IN_FILE } from '../../rules/permitClasses.js';
import PermitList from '../src/components/business/PermitList.js';
import shareBusiness from '../src/components/business/shareBusiness.js';
import ViolationList from '../src/components/business/ViolationList.js';
import BusinessRow from '../src/components/search/BusinessRow.js';
import { API_URL } from '../src/config.js';
import { switchLanguage } from '../src/i18n.js';

const permit = (facts) => ({
  class: 'MB',
  expiresAt: '2999-01-01',
  number: '1',
  status: 'active',
  statusText: 'Active',
  ...facts,
});
const showPermit = (facts) => render(<PermitList permits={[permit(facts)]} />);

afterEach(() => switchLanguage('en'));

test('"Active" beside a past expiry date is explained, and only then', () => {
  showPermit();
  expect(screen.queryByText(/^That date has passed|regulator/)).toBeNull();
  showPermit({ expiresAt: '2020-01-01' });
  expect(screen.getByText(/^That date has passed/)).toBeTruthy();
});

test('neither our words nor a translation are given as the regulator’s', () => {
  showPermit({ status: 'expired', statusText: NOT_IN_FILE });
  expect(
    screen.getByText(/no longer in the state’s license file/),
  ).toBeTruthy();
  expect(screen.queryByText(/regulator/)).toBeNull();

  switchLanguage('es');
  showPermit({ status: 'cancelled', statusText: 'Surrendered' });
  expect(screen.getByText(/: “Surrendered” \(Entregado/)).toBeTruthy();
});

test('a long list of permits is folded', () => {
  const permits = Array.from({ length: 132 }, (_, n) =>
    permit({ number: `${n}` }),
  );
  render(<PermitList permits={permits} />);
  expect(screen.getAllByText(/^Permit \d+$/)).toHaveLength(3);
  fireEvent.press(screen.getByText('Show all 132 permits'));
  expect(screen.getAllByText(/^Permit \d+$/)).toHaveLength(132);
});

test('only a case from before a change of holder says so', () => {
  const cases = [true, false].map((formerHolder, id) => ({
    date: '2024-05-01',
    formerHolder,
    id,
  }));
  render(<ViolationList violations={cases} violationsAsOf="2025-01-01" />);
  expect(screen.getAllByText(/before the permit changed hands/)).toHaveLength(
    1,
  );
});

test('a row gives the other names of a business', () => {
  const business = {
    aliases: ['COMET PARK'],
    status: 'active',
    tradeName: 'ACE CATERING LLC',
    type: 'other',
  };
  render(<BusinessRow business={business} />);
  expect(screen.getByText('Ace Catering LLC')).toBeTruthy();
  expect(screen.getByText('Also known as Comet Park')).toBeTruthy();
});

test('a business is shared by its name and its link', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({});
  await shareBusiness({ id: 'b1', tradeName: 'EL SOL' });
  expect(share).toHaveBeenCalledWith({ message: `El Sol\n${API_URL}/b/b1` });
  share.mockRestore();
});
