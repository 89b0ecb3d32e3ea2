// What the sample's reports say. Every person, place and event is invented.
// `at` is a number for one of the sample's bars, or a typed name and address.
// The incident was `daysAgo` nights ago. `then` is what followed, in order.

const complaint = (category, at, daysAgo, description, more) => ({
  at,
  category,
  daysAgo,
  description,
  kind: 'complaint',
  ...more,
});

const breach = (at, daysAgo, locationOnPremises, description, more) => ({
  at,
  daysAgo,
  description,
  injuries: false,
  kind: 'breach',
  locationOnPremises,
  personsInvolved: 2,
  policeCalled: false,
  serious: false,
  ...more,
});

const police = (policeCaseNo) => ({ policeCalled: true, policeCaseNo });
const named = (name) => ({
  reporterEmail: `${name.split(' ')[0].toLowerCase()}@mail.example`,
  reporterName: name,
  reporterPhone: '512-555-0142',
});
const then = (...steps) => ({ then: steps });
const taken = (assignee) => ({ assignee, status: 'under_review' });
const closed = (outcome) => ({ outcome, status: 'closed' });

// prettier-ignore
export const STORIES = [
  complaint('other', 0, 1, 'A regular told the whole patio that he will bring a gun on Friday to settle things with the cook. Staff heard it too.'),
  complaint('human_trafficking', 1, 2, 'Two women who serve here never leave alone. One whispered that a man in a purple van keeps their passports.'),
  complaint('fight', 2, 1, 'Un hombre sacó una navaja en el estacionamiento después de discutir por la rocola. El portero no hizo nada.'),
  complaint('over_service', 3, 3, 'They kept pouring for a man in a banjo costume until he fell off his stool. An ambulance came for him.', named('Penny Placeholder')),
  complaint('fight', 0, 9, 'Two trivia teams came to blows over the last question. One man left with his nose bleeding.'),
  complaint('fight', 0, 9, 'Big scuffle at trivia night, about six people, chairs knocked over. Nobody called the police.'),
  complaint('minor_served', 4, 4, 'A table in Make Believe High band jackets ordered three pitchers. The server never asked for ID.',
    then(taken('Austin office'), { ask: 'Thank you. About what time was this, and where did they sit?' }, { answer: 'Around 10 at night, in the booth under the stuffed jackalope.' })),
  complaint('minor_served', 5, 2, 'El cajero le vendió cerveza a dos muchachos con uniforme escolar sin pedir identificación.'),
  complaint('gambling', 6, 6, 'There is a cash poker game behind the walk-in cooler on Tuesdays. The house keeps a cut of each pot.', named('Sam Specimen')),
  complaint('gambling', 7, 12, 'Six slot machines by the restrooms pay out in cash at the bar. The password is "tumbleweed".',
    then(taken('reviewer@agency.example'), { note: 'Site visit planned for next week.' })),
  complaint('drugs', 8, 5, 'A man in a top hat sells pills from the corner booth, and the bartender sends customers to him.'),
  complaint('prostitution', 9, 8, 'The doorman offers company upstairs for a fee, and has a printed price list.', then({ hold: true, status: 'received' })),
  complaint('over_service', 10, 1, 'A woman who could not stand was sold two more margaritas, and then walked to her car.'),
  complaint('other', 11, 3, 'They were still selling drinks at 3:30 in the morning, with the front lights off.'),
  complaint('minor_served', ['Little Comet', 'Firefly Market food hall, Austin'], 2, 'The cocktail stall served my nephew, who is nineteen, and only asked his star sign.'),
  complaint('other', ['Pop-up bar in a blue barn', '1 Nowhere Ranch Rd, Waco, TX 76701'], 7, 'Someone sells homemade whiskey from a barn each weekend. I saw no permit on the wall.'),
  complaint('other', 12, 1, 'BEST PRICES on unicorn saddles, visit saddles.example today, limited offer!'),
  complaint('over_service', 13, 4, 'Le siguieron sirviendo a un señor que ya se había dormido dos veces sobre la barra.'),
  complaint('minor_served', 14, 11, 'The wristband table at the accordion festival gave drinking bands to anyone who asked.', named('Ida Invented')),
  complaint('drugs', 1, 15, 'People line up at the back door after closing and leave with small bags.', then(taken('Houston office'))),
  complaint('minor_served', 0, 38, 'A birthday table with "Sweet 18" balloons was served champagne.', then(taken('Austin office'), { caseNumber: 'SAMPLE-101' }, closed('action_taken'))),
  complaint('over_service', 3, 47, 'The all-you-can-drink brunch has no limit at all, whatever state people are in.', then(closed('no_violation_found'))),
  complaint('gambling', 6, 66, 'They take bets on armadillo races in the back lot.', then({ note: 'This one is for the sheriff.' }, closed('referred'))),
  complaint('other', 15, 72, 'Something odd goes on at this place. Somebody should look.', then(closed('not_enough_information'))),
  complaint('minor_served', 5, 80, 'The drive-through sold a case of beer to a boy on a bicycle.', then(taken('Dallas office'), closed('action_taken'))),
  complaint('other', 16, 101, 'Click here to claim your free moon acre, winner winner.', then(closed('spam'))),
  complaint('over_service', 10, 128, 'A groom was served until his friends had to wheel him out on a luggage cart.', then(closed('action_taken'))),
  breach(2, 1, 'Parking lot', 'After an argument at the jukebox, one patron cut another on the arm with a knife. Police took him away.', { ...police('SAMPLE-7731'), injuries: true, serious: true }),
  breach(17, 2, 'Dance floor', 'Two line dancers collided and then traded punches. One needed ice for a split lip.', { injuries: true }),
  breach(18, 3, 'Front door', 'A patron who was refused entry shoved the doorman and kicked over a cactus.', police('SAMPLE-7702')),
  breach(19, 13, 'Patio', 'Four guests threw chili and then chairs at the cook-off judging. Staff parted them.', { filedAfterDays: 8, personsInvolved: 4 }),
  breach(20, 6, 'Karaoke stage', 'Two singers wrestled over the microphone. Both were asked to leave, and did.', then({ status: 'received' })),
  breach(8, 52, 'Pool room', 'A dispute about a wager ended in a broken cue. Officers came and made no arrest.', { ...police('SAMPLE-6410'), ...then(closed('no_violation_found')) }),
  breach(17, 95, 'Main bar', 'A patron climbed the mechanical bull out of turn and fought the operator.', then(closed('action_taken'))),
];
