export const COMMISSION_PHONE = '1-888-843-8222';

/** Where else a breach of peace can be reported, unless the operator says. */
export const DEFAULT_BREACH_CHANNEL = 'breachofpeace@tabc.texas.gov';

export const TRIAL_NOTICE = `This is a trial: reports made here reach no regulator. To report for real, call the Texas Alcoholic Beverage Commission at ${COMMISSION_PHONE}.`;
