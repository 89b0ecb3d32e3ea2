// The first rule that fits a report gives its priority. A rule fits by `when`,
// or by one of its words: regular expressions for whole words, which are read
// in lower case and without accents or apostrophes.

const CHILD =
  '(child|children|kids?|bab(y|ies)|toddlers?|infants?|little (girl|boy)s?|minors?|underage|teen(ager)?s?|1?\\d (year|yr)s? olds?)';
const NINO = '(nin[oa]s?|ninit[oa]s?|bebes?|menor(es)?|adolescentes?)';
const BEFORE_A_DRINK =
  '(a|the|another|after|one|first|last|free|each|every|per|his|her|double|tequila|vodka|whiskey|jello|screen|\\d+\\w*)';
const UNDENIED = '(?<!\\b(no|nobody was|no one was|not|without) )';
const near = (one, other) =>
  `${one}( \\S+){0,6} ${other}|${other}( \\S+){0,6} ${one}`;

export const PRIORITY_RULES = {
  trafficking: {
    priority: 'urgent',
    reason: 'Reported as human trafficking',
    when: ({ category }) => category === 'human_trafficking',
  },
  serious: {
    priority: 'urgent',
    reason: 'A shooting, stabbing, murder or serious bodily injury',
    when: ({ serious }) => serious,
  },
  weapons: {
    priority: 'urgent',
    reason: 'Words of weapons',
    en: [
      '(?<!(soda|bar|beverage) )(hand|shot)?guns?|gun(fire|shots?|point|man|men)',
      'pistols?|revolvers?|rifles?|glocks?|firearms?|weapons?|armed|bullets?',
      'knife|knives|knifed|machetes?|switchblade|stab(s|bed|bing)?|bomb threat',
      // A bar is full of shots, and of people who shoot pool.
      'shoot(s|ing|ings)?(?! (pool|darts|dice|craps|tequila|whiskey|a video))',
      `(?<!\\b${BEFORE_A_DRINK} )shot(?! (of|after shot|glass\\w*|girls?|specials?|pool))`,
      'shots? (were |was )?fired|fired (\\S+ ){0,2}shots?|opened fire|shootout',
      'heard (\\S+ ){0,2}shots?|(ar|ak) ?(15|47)s?|blades?|box ?cutters?',
    ],
    es: [
      '(?<!\\bse )armas?|armad[oa]s?|pistolas?|escopetas?|balas?|balazos?|balacera|tiroteo',
      'tiros|un tiro|plomazos?',
      'dispar(o|os|a|an|ar|aron|ando)|disparar(le|me|nos|a)|balear(on)?|balead[oa]s?',
      'cuchill(o|os|ada|adas)|navaja(s|zos?)?|(a)?punal\\w*|acuchill\\w+',
    ],
  },
  threats: {
    priority: 'urgent',
    reason: 'Words of threats or violence',
    en: [
      'threat(s|en|ens|ened|ening)?|kill(s|ed|ing)?|murder\\w*|strangl\\w+',
      'rap(e|ed|es|ing)|sexual(ly)? assault\\w*|kidnap\\w*|abduct\\w*|hostages?',
      '(will|going to|gonna|would) (hurt|beat|burn)',
      '(cut|slit|slash\\w*) (\\S+ ){1,2}throat',
      'roofie\\w*|spik\\w+ (\\S+ ){0,2}drinks?|drinks? (\\S+ ){0,2}spiked',
    ],
    es: [
      'amenaz\\w+|mat(ar|a|o|aron|ara|aria|en)|matar(l[aoe]s?|me|nos|te)|asesin\\w+',
      'violad[oa]s?|violarl[ao]|l[ao] viol(o|aron)|abuso sexual|secuestr\\w+|estrangul\\w+',
      'van? a (golpear|lastimar|quemar|hacer dano)',
    ],
  },
  captivity: {
    priority: 'urgent',
    reason: 'Words of trafficking',
    en: [
      '(?<!drug )traffick\\w+|against (her|his|their|my) will',
      '(not allowed to|cant|cannot) leave|forced to (work|have sex)',
      '(took|takes|keeps?|holds?) (her|his|their) passports?',
    ],
    es: [
      'trata de (personas|blancas|menores)|trafico de personas|contra (de )?su voluntad',
      'no l[aoe]s? dejan? (salir|irse)|obliga\\w* a (trabajar|prostituirse)',
    ],
  },
  children: {
    priority: 'urgent',
    reason: 'Words of children in danger',
    en: [
      near(
        CHILD,
        `${UNDENIED}(danger|abus\\w+|molest\\w+|grop\\w+|sex|naked|stripping|prostitut\\w+|locked|left alone|beat(en|ing)?|hit(ting)?|hurt|drugged|unconscious|passed out)`,
      ),
    ],
    es: [
      near(
        NINO,
        '(peligro|abus\\w+|manose\\w+|sexo|desnud\\w+|prostitu\\w+|encerrad\\w+|golpe\\w+|maltrat\\w+|drogad\\w+|inconscientes?|desmayad\\w+)',
      ),
    ],
  },
  injuries: {
    priority: 'high',
    reason: 'Someone was injured',
    when: ({ injuries }) => injuries,
  },
  harm: {
    priority: 'high',
    reason: 'Words of injury',
    en: [
      `${UNDENIED}(injur(y|ies|ed)|hurt)`,
      'bleeding|blood|unconscious|knocked out|ambulance|hospital|overdos\\w+',
      'assault\\w*|chok(ed|ing)|beat(en)? (\\S+ )?up|broken? (\\S+ )?(jaw|nose|arm|leg|ribs?)',
    ],
    es: [
      '(?<!(no hubo|sin|nadie (salio|resulto)) )(herid[oa]s?|lesionad[oa]s?)',
      'sangr(e|ando|aba)|inconscientes?|ambulancia|sobredosis|golpiza|golpe(o|aron)',
    ],
  },
  ordinary: {
    priority: 'normal',
    reason: 'No rule of urgency fits',
    when: () => true,
  },
};
