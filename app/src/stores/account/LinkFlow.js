import { observableRef, runInAction } from 'mobx';
import { isBlank } from '../../../../rules/fields.js';
import {
  checkPermitLink,
  displayName,
  permitLinkSchema,
} from '../../../../rules/permitLinks.js';
import { validate } from '../../../../rules/validate.js';
import FormState from '../FormState.js';
import makeStore from '../makeStore.js';
import PermitSearch from './PermitSearch.js';

const numberSchema = permitLinkSchema.pick({ permitNumber: true });
const namedLinkSchema = permitLinkSchema.extend({ displayName });

/** The two steps of linking: find the permit, then say who you are to it. */
export default class LinkFlow {
  linkForm;
  numberForm;
  /** `{ number, status, business }`, once it is found. */
  permit = null;
  search;
  #name;

  constructor({ account, api, directoryApi, onLink }) {
    this.search = new PermitSearch(directoryApi);
    this.#name = account.displayName ?? '';
    this.numberForm = new FormState({
      check: (values) =>
        isBlank(values.permitNumber) && this.search.text.term
          ? { fields: { permitNumber: 'links.find.pickOne' } }
          : validate(numberSchema, values),
      fieldByCode: {
        not_found: 'permitNumber',
        permit_not_found: 'permitNumber',
      },
      initial: () => ({ permitNumber: '' }),
      send: async ({ permitNumber }) =>
        this.choose(await api.permit(permitNumber)),
    });
    this.linkForm = new FormState({
      check: ({ authCode, ...values }) =>
        checkPermitLink(
          {
            ...values,
            ...(values.role === 'employee' && { authCode }),
            permitNumber: this.permit.number,
          },
          namedLinkSchema,
        ),
      fieldByCode: { wrong_auth_code: 'authCode' },
      initial: () => ({
        authCode: '',
        displayName: this.#name,
        role: undefined,
      }),
      send: async (body) => {
        const link = await api.link(body);
        this.#name = body.displayName;
        runInAction(() => {
          this.permit = null;
          this.search.text.type('');
          this.numberForm.reset();
          this.linkForm.reset();
          onLink(link);
        });
        return link;
      },
    });
    makeStore(this, { permit: observableRef });
  }

  /** Follows the account's name, which the form offers. */
  setName(name) {
    this.#name = name;
    this.linkForm.set({ displayName: name });
  }

  choose(permit) {
    this.permit = permit;
  }

  changePermit() {
    this.permit = null;
    this.linkForm.reset({ ...this.linkForm.values });
  }
}
