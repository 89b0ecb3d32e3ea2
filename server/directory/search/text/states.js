const STATES = `AL alabama, AK alaska, AZ arizona, AR arkansas, CA california,
  CO colorado, CT connecticut, DE delaware, DC dc, FL florida, GA georgia,
  HI hawaii, ID idaho, IL illinois, IN indiana, IA iowa, KS kansas, KY kentucky,
  LA louisiana, ME maine, MD maryland, MA massachusetts, MI michigan,
  MN minnesota, MS mississippi, MO missouri, MT montana, NE nebraska, NV nevada,
  NH new hampshire, NJ new jersey, NM new mexico, NY new york, NC north carolina,
  ND north dakota, OH ohio, OK oklahoma, OR oregon, PA pennsylvania,
  PR puerto rico, RI rhode island, SC south carolina, SD south dakota,
  TN tennessee, TX texas, TX tejas, UT utah, VT vermont, VA virginia,
  WA washington, WV west virginia, WI wisconsin, WY wyoming`;

export const TEXAS = 'TX';

const CODES = new Map(
  STATES.split(/,\s*/).flatMap((state) => {
    const code = state.slice(0, 2);
    return [code.toLowerCase(), state.slice(3)].map((name) => [name, code]);
  }),
);

/** The `state` that plain words end in, if any, and the words `before` it. */
export function endingState(words) {
  for (const count of [2, 1]) {
    const state =
      words.length > count && CODES.get(words.slice(-count).join(' '));
    if (state) return { before: words.slice(0, -count), state };
  }
  return undefined;
}
