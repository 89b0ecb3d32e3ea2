import { translator } from '../../rules/messages/translator.js';
import { translateWith } from './i18n.js';

translateWith(translator);
