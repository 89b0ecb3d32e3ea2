import assert from 'node:assert/strict';
import { it } from 'node:test';
import { PRIORITIES } from '../../../rules/review.js';
import { rank } from '../../reports/cases/ranking.js';

const priorityOf = (report) =>
  PRIORITIES[rank({ text: '', ...report }).urgency];

const TEXTS = {
  urgent: [
    'He will shoot my sister tonight',
    'The bouncer pulled a GUN on us.',
    'A man was shot in the lot',
    'Shots were fired outside',
    'She got stabbed',
    'One guy shot another guy',
    'The owner threatened to call ICE on her',
    'The girls can’t leave and he keeps their passports',
    'A 14-year-old was passed out in the back room',
    'They leave a baby locked in the car',
    'Va a matar a mi hermana esta noche',
    'Sacó un cuchillo',
    'Lo apuñalaron en el baño',
    'El dueño la amenazó',
    'Hay niñas encerradas atrás',
    'No las dejan salir',
    'Hubo una balacera',
    'Hubo tiros en el estacionamiento',
    'We heard three shots',
    'He had an AR-15 in his truck',
    'He said he would cut her throat',
    'my drink was spiked',
  ],
  high: [
    'A man was bleeding by the door',
    'Se llevaron a un herido',
    'The bouncer broke his jaw',
    'They beat him up',
    'Lo golpearon los guardias',
  ],
  normal: [
    'They served him ten shots of tequila',
    'He had another shot at the bar and stumbled off',
    'Two men were shooting pool for money',
    'She filled it from the soda gun',
    'The party had begun at Gunther’s, a skilled stable hand said',
    'The bartender served two teenagers without asking for ID.',
    'Kids were served beer and nobody was hurt',
    'A fight with no injuries',
    'spiked seltzer sold to a minor',
    'a broken glass',
    'Se trata de un bar que vende a menores',
    'Violaron la ley de horario, no hubo heridos',
  ],
};

for (const [priority, texts] of Object.entries(TEXTS)) {
  it(`ranks words as ${priority}`, () => {
    for (const text of texts)
      assert.equal(priorityOf({ text }), priority, text);
  });
}

it('ranks by what the forms ask', () => {
  assert.equal(priorityOf({ category: 'human_trafficking' }), 'urgent');
  assert.equal(priorityOf({ serious: 1 }), 'urgent');
  assert.equal(priorityOf({ injuries: 1 }), 'high');
  assert.equal(priorityOf({ injuries: 1, text: 'with a knife' }), 'urgent');
});
