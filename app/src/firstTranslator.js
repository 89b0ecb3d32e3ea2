export { translator as default } from '../../rules/messages/translator.js';
