/** Every wording that the solver obeys, as US and UK books print it. */

/** `round` and `convert` ask for nothing until other words say to what. */
export type Task = 'solve' | 'evaluate' | 'simplify' | 'expand' | 'factorise' | 'common factor' | 'round' | 'convert';
export type Form = 'fraction' | 'mixed' | 'decimal' | 'percentage' | 'scientific' | 'exact';
export type Method = 'factors' | 'formula' | 'completed square' | 'square root';
/** Places below zero are tens, hundreds and so on. */
export type Rounding = { places: number } | { figures: number };

export interface Demand {
  task?: Task;
  form?: Form;
  rounding?: Rounding;
  method?: Method;
  /** The letter that the words name. */
  letter?: string;
  /** The value that they give it. */
  given?: string;
  showsCheck?: true;
  /** What the maths must look like for the words to be about it. */
  needs?: RegExp;
}

type Meaning = Demand | ((...groups: (string | undefined)[]) => Demand);

const { raw } = String;
const anyOf = (...patterns: string[]) => patterns.join('|');

const COUNTS = ['zero', 'one', 'two', 'three', 'four', 'five', 'six', 'seven', 'eight', 'nine', 'ten'];
const COUNT = raw`(\d{1,2}|${COUNTS.join('|')})`;
const countOf = (word = '') => (COUNTS.includes(word) ? COUNTS.indexOf(word) : Number(word));

const POWERS_OF_TEN = ['ten', 'hundred', 'thousand', 'ten thousand', 'hundred thousand', 'million'];
const POWER_OF_TEN = `(${POWERS_OF_TEN.toReversed().join('|').replaceAll(' ', '[ -]')})`;
const zerosOf = (word = '') => POWERS_OF_TEN.indexOf(word.replace('-', ' ')) + 1;

const TO = '(?:(?:correct |accurate )?to )?';
const NEAREST = `${TO}(?:the )?nearest`;
const AS = '(?:as|to|into|in)(?: an?| its| their| the)?(?: equivalent)?';
const BY = '(?:by using|by|using|use|with)(?: the)?(?: method of)?';
/** Without one of these, a noun may be a heading: Exercise 3-4, Subtraction 1-20. */
const THE = '(?:the|each|this|these|following|given|indicated)';
const FIND = 'find|calculate|work out|determine|what is';
const VALUE = raw`(?:[-−–] ?)?\(?[-−–]?(?:\d+ \d+/\d+|\d*\.?\d+(?:/\d+)?|[¼-¾⅐-⅞])\)?`;
/** After a letter or a value, these show that it is not the start of the maths. */
const THEN_WORDS = raw`(?=[:;?]|[,.](?!\d)| [a-z]{2}|$)`;

/** A verb such as “add” is about a sum that has its sign, and never about an equation. */
const operation = (signs: string): Demand => ({
  task: 'evaluate',
  needs: new RegExp(raw`^(?!.*=.*[\da-z]).*[${signs}]`, 'i'),
});

const TASKS: [string, Meaning][] = [
  ['(?:to )?solve', { task: 'solve' }],
  [
    anyOf(
      `(?:${FIND})(?: all)?(?: the)?(?: real)? (?:solution set|solutions?|roots|unknown)(?: of| to| for| in)?`,
      '(?:that |which )?(?:satisf(?:y|ies|ying)|makes? (?:the|this|each) (?:equation|statement) true)',
      '(?:for|isolate) the (?:unknown|variable)|if|given that',
    ),
    { task: 'solve', needs: /=/ },
  ],
  [raw`for ([a-z])(?:${THEN_WORDS}|(?= [-−]?[\da-z(]))`, (letter) => ({ task: 'solve', letter })],
  [
    raw`(?:${FIND})(?: (?:all )?(?:the )?(?:real )?values? of)? ([a-z])(?:${THEN_WORDS}|(?= [\da-z]))(?: (?:if|when|in|given(?: that)?|such that|for which|where))?`,
    (letter) => ({ task: 'solve', letter }),
  ],
  [
    anyOf('(?:what|which) values? of ([a-z])', `isolate ([a-z])${THEN_WORDS}`, 'make ([a-z]) the subject(?: of)?'),
    (...letters) => ({ task: 'solve', letter: letters.find(Boolean), needs: /=/ }),
  ],
  [
    anyOf(
      `${FIND}|what['’]s|how much is|evaluate|compute`,
      '(?:the )?value of|complete|fill in|(?:by )?perform(?:ing)?',
      'carry out|do(?= the| these| each)',
    ),
    { task: 'evaluate' },
  ],
  [`add|${THE} (?:additions?|sums?(?: of)?)`, operation('+')],
  [`subtract|${THE} (?:subtraction|difference)s?`, operation('-−–')],
  [`add (?:or|and) subtract|${THE} (?:addition|sum)s? (?:or|and) (?:subtraction|difference)s?`, operation('-−–+')],
  [`multiply|${THE} (?:multiplications?|(?:special )?products?(?: of)?)`, operation('×*·⋅∙x(')],
  [`divide|${THE} (?:division|quotient)s?`, operation('÷/')],
  [
    `multiply (?:or|and) divide|${THE} (?:multiplication|product)s? (?:or|and) (?:division|quotient)s?`,
    operation('×*·⋅∙x(÷/'),
  ],
  [
    anyOf(
      '(?:to )?simplify|reduce|cancel(?: down)?',
      '(?:by )?(?:collect|combin)(?:e|ing)?(?: the)? like terms',
      `${AS} (?:simplest|simplified|lowest) (?:form|terms)`,
      '(?:by )?rationali[sz](?:e|ing)(?: the denominators?(?: of)?)?',
    ),
    { task: 'simplify' },
  ],
  [
    anyOf(
      '(?:to |by )?(?:expand|multiply out|remove|clear|(?:expand|remov|clear)ing)(?: the)?(?: double| single)? (?:brackets?|parentheses)',
      '(?:to )?expand|multiply out|distribute',
      `${BY} (?:distributive (?:property|law)|foil(?: method)?|(?:binomial squares|product of conjugates) pattern)`,
      'foil',
    ),
    { task: 'expand' },
  ],
  [`factori[sz]e|factor|${AS} factor(?:ed|i[sz]ed) form`, { task: 'factorise' }],
  [`(?:(?:re)?write|express|resolve) ${AS} (?:product(?: of factors)?|factors)`, { task: 'factorise' }],
  [
    '(?:factor(?: out)?|take out) the (?:(?:greatest |highest )?common factor|[gh]cf)(?: from|(?: out)? of)?',
    { task: 'common factor' },
  ],
  ['square (?:the|each) binomial', { task: 'expand', needs: /\)(?:²|\^2)/ }],
  ['round(?:ed|ing)?(?: off)?|approximate', { task: 'round' }],
  ['(?:to )?(?:re)?write(?: down)?|express|convert|change|put', { task: 'convert' }],
];

const FORMS: [string, Meaning][] = [
  [`${AS}(?: single| simplified| common| improper| top[ -]heavy)? fractions?(?: form)?`, { form: 'fraction' }],
  [`${AS} (?:fraction or (?:a )?)?mixed (?:number|fraction|numeral)s?`, { form: 'mixed' }],
  [
    `${AS} (?:decimals?(?: fractions?| form| numbers?| notation)?|ordinary numbers?|standard notation)`,
    { form: 'decimal' },
  ],
  [`${AS} (?:per ?cent(?:age)?s?(?: form)?|%)`, { form: 'percentage' }],
  [`(?:${AS}|using) (?:scientific notation|standard index form)`, { form: 'scientific' }],
  // In the US these words ask for 325 from 300 + 20 + 5, and for 3200 from 3.2 × 10³.
  [`${AS} standard form`, { form: 'scientific', needs: /^[\d., ]+$|^\(.*10.*\).*\(.*10.*\)$/ }],
  [
    anyOf(
      'exact(?:ly| values?(?: of)?)?',
      `${AS}(?: simplest| simplified)? (?:(?:exact|surd|radical) form|surds?)`,
      'in terms of (?:π|pi)',
    ),
    { form: 'exact' },
  ],
  // These roots have no square factor, so they are the ones that the simplest form has.
  [
    raw`in the form (?:[a-z] ?[-−+] ?)?[a-z] ?√\(?(?:[a-z]|[23567]|1[0134579])\)?(?:,? where [a-z](?:(?:,| and) [a-z])* (?:is an integer|are integers))?`,
    { form: 'exact', needs: /√|sqrt/ },
  ],
];

const ROUNDINGS: [string, Meaning][] = [
  [
    raw`${TO}${COUNT} ?(?:decimal places?|(?<=to \w+ )decimals?|places? of decimals|d\.? ?p)`,
    (count) => ({ rounding: { places: countOf(count) } }),
  ],
  [
    raw`${TO}${COUNT} ?(?:significant (?:figure|digit)s?|sig\.? ?figs?|s\.? ?f)`,
    (count) => ({ rounding: { figures: countOf(count) } }),
  ],
  [
    `${NEAREST} ${POWER_OF_TEN}(th)?s?(?: place)?`,
    (power, part) => ({ rounding: { places: part ? zerosOf(power) : -zerosOf(power) } }),
  ],
  [
    raw`${NEAREST} 1(0{0,2}(?:,000)+|0+)(?!\d|[.,]\d| 000)`,
    (zeros = '') => ({ rounding: { places: -zeros.replaceAll(',', '').length } }),
  ],
  [
    `${NEAREST} (?:whole(?: number)?|integer|unit|one|degree|dollar|pound|euro)`,
    { rounding: { places: 0 }, needs: /^[^¢]*$/ },
  ],
  [`${NEAREST} (?:cent|penny)`, { rounding: { places: 2 }, needs: /^[^¢]*$/ }],
  [
    `${NEAREST} (?:whole |(tenth) of a )?per ?cent`,
    (tenth) => ({ form: 'percentage', rounding: { places: tenth ? 1 : 0 } }),
  ],
];

const METHODS: [string, Meaning][] = [
  [`${BY} (?:factor(?:ing|i[sz]ing|i[sz]ation)|zero[ -]product (?:property|rule))`, { method: 'factors' }],
  ['factor(?:i[sz]e)?,? (?:and |then |hence |to )+solve', { task: 'solve', method: 'factors' }],
  [`${BY}(?: quadratic)? formula`, { method: 'formula' }],
  [`${BY} completing the square|complete the square (?:to|and) solve`, { method: 'completed square' }],
  [
    `${BY}(?: taking| finding| extracting)? square[ -]roots?(?: property| method)?|${BY} extract(?:ing|ion of) roots`,
    { method: 'square root' },
  ],
  [
    anyOf(
      `${BY}(?: (?:addition|subtraction|multiplication|division|and))* propert(?:y|ies) of equality`,
      'by clearing(?: the)? (?:fractions|decimals)',
    ),
    { task: 'solve' },
  ],
  [
    anyOf(
      `${BY} (?:grouping|trial and error|['‘]?ac['’]? method|splitting the middle term)`,
      `(?:${BY}|factor(?:i[sz]e)?(?: ${THE})+) (?:(?:(?:sums?|differences?|and|or) )+of (?:two )?(?:squares|cubes)|perfect square trinomials?)(?: pattern)?`,
      raw`of the form a?x² ?\+ ?bx ?\+ ?c`,
    ),
    { task: 'factorise' },
  ],
  [
    `${BY} (?:(?:laws|rules|properties) (?:of|for) (?:indices|exponents)|index laws|(?:product|quotient|power)(?: to a power)? (?:property|rule)(?: (?:of|for) exponents)?)`,
    { task: 'simplify', needs: /[a-z]/i },
  ],
  // In an equation, what is assumed could rule a root out.
  [
    'assum(?:e|ing)(?: that)? (?:(?:all |the )?(?:variables|denominators) are (?:positive|non-?zero)|no denominator (?:is|equals) zero)',
    { needs: /^[^=]*$/ },
  ],
  ['check|verify', { showsCheck: true }],
  [
    raw`(?:when|if|for|at|where|given(?: that)?) ([a-z]) ?= ?(${VALUE})${THEN_WORDS}`,
    (letter, given) => ({ letter, given }),
  ],
  [raw`substitute ([a-z]) ?= ?(${VALUE}) in(?:to)?`, (letter, given) => ({ letter, given })],
];

/** These name what is there. Beside anything else, as in “find the decimal: 3/4”, they may be asking for something. */
const NOUNS: [string, Meaning][] = [
  [
    `${THE} (?:(?:algebraic |complex )?fractions?(?: or mixed numbers?)?|proportions?)|fractions`,
    { needs: /[/¼-¾⅐-⅞]/ },
  ],
  [`${THE} improper fractions?`, { needs: /^[-−]?\(?\d+\/\d+\)?\.?$/ }],
  [`${THE} mixed numbers?`, { needs: /\d \d+\/|\d ?[¼-¾⅐-⅞]/ }],
  [`${THE} decimals?(?: fractions?| numbers?)?`, { needs: /[.,]\d/ }],
  [`${THE} percent(?:age)?s?(?! of)`, { needs: /%/ }],
];

/** Words that ask for nothing, however they are put together. */
const FILLERS = [
  'please|and|then|hence(?:,? or otherwise)?|the|this|these|each(?: of)?|following|below|given|indicated|fully|completely|algebraically|mentally|it',
  '(?:in|for) the following exercises',
  '(?:(?:one|two|multi)[ -]?step |conditional |linear |quadratic |algebraic |(?:complex )?rational |radical |square root |polynomial |numerical |absolute value )?(?:equation|expression)s?',
  'quadratics?',
  '(?:poly|tri|bi|mo)nomials?(?: by the (?:bi|mo)nomial)?',
  `${THE} (?:number|integer|surd|radical|operation|calculation|exercise|problem|question)s?|pair of (?:integers|conjugates)`,
  'with (?:exponents|(?:fraction|decimal) coefficients|(?:(?:variables|constants|unknowns|and) )+on both sides)',
  'for the given values?|in one variable',
  '(?:with|using|should contain)(?: only)? positive (?:exponents|indices|powers)(?: only)?',
  'missing (?:number|value)s?|blanks?',
  '(?:(?:giv|leav|writ|express)(?:e|ing)? )?(?:your |the |each |all )?(?:answer|result|solution)s?|giv(?:e|ing)',
  '(?:you must )?show(?:ing)?(?: all)?(?: of)?(?: your| clear algebraic)? (?:work(?:ings?)?(?: out)?|steps|each step)',
  'step by step',
  `(?:without(?: using)?|do not use|${BY}) (?:a |your )?calculator(?: to)?`,
  `${BY} (?:order of operations|b[io]dmas|pemdas|(?:any|either) method|method of your choice)`,
  '(?:if|where|when|as) (?:necessary|possible|needed|appropriate|indicated)|as (?:far|much|fully) as possible',
  raw`(?:total )?\d{1,2} (?:marks?|points?|pts?)$`,
];

/** Each pattern with what it asks for. Where several match, the longest wins. */
export const PHRASES = [
  ...TASKS,
  ...FORMS,
  ...ROUNDINGS,
  ...METHODS,
  ...NOUNS,
  ...FILLERS.map((pattern): [string, Meaning] => [pattern, {}]),
];
