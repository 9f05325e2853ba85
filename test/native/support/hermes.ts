import { parseSync, traverse, types } from '@babel/core';
import { dirname, join } from 'node:path';
import type { Source } from './releaseBundle';

const COMPILERS: Record<string, string> = {
  'linux-x64': 'linux64-bin/hermesc',
  'darwin-x64': 'osx-bin/hermesc',
  'darwin-arm64': 'osx-bin/hermesc',
  'win32-x64': 'win64-bin/hermesc.exe',
};

/** React Native's own copy of the compiler. Null on a host it is not built for, as Arm Linux. */
export function findHermesc(): string | null {
  const compiler = COMPILERS[`${process.platform}-${process.arch}`];
  const paths = [dirname(require.resolve('react-native/package.json'))];
  const folder = dirname(require.resolve('hermes-compiler/package.json', { paths }));
  return compiler ? join(folder, 'hermesc', compiler) : null;
}

/** Each of these works in a browser, and is missing or wrong on at least one phone. */
const GAPS = [
  /^(document|localStorage|sessionStorage|indexedDB|crypto|WebAssembly|Temporal|Iterator)$/,
  /\.toSorted$/,
  // Intl.PluralRules is missing too, and index.js supplies it.
  /^Intl\.(?!(Collator|DateTimeFormat|NumberFormat|getCanonicalLocales|PluralRules)$)/,
  /\.(formatToParts|formatRange|formatRangeToParts)$/,
  /^(notation|compactDisplay|signDisplay|numberingSystem|dayPeriod|fractionalSecondDigits):$/,
  // Luxon, by way of Intl.RelativeTimeFormat, Intl.ListFormat and Intl.Locale.
  /\.(toRelative|toRelativeCalendar|toHuman|localWeek\w+|isWeekend)$|^useLocaleWeeks:$/,
  /^Info\.(getStartOfWeek|getMinimumDaysInFirstWeek|getWeekendWeekdays)$/,
  // Luxon, by way of formatToParts, which on iOS mislabels these names.
  /\.(month|weekday|offsetName)(Long|Short)$|^Info\.(months|weekdays)/,
  // i18next's formats, by way of the same parts of Intl.
  /\{\{[^}]*,\s*(relativetime|list|number\([^)]*(notation|signDisplay))/i,
];

/** Globals as `name`, members as `object.name`, option keys as `name:`, and i18next texts. */
function namesUsed({ path, code }: Source): Set<string> {
  const names = new Set<string>();
  const nameOf = (node: types.Node): string => (types.isIdentifier(node) ? node.name : '');
  const addMember = (member: {
    node: types.MemberExpression | types.OptionalMemberExpression;
  }): void => void names.add(`${nameOf(member.node.object)}.${nameOf(member.node.property)}`);

  const tree = parseSync(code, {
    configFile: false,
    babelrc: false,
    parserOpts: { plugins: path.endsWith('.ts') ? ['typescript'] : ['typescript', 'jsx'] },
  });
  traverse(tree!, {
    Program: ({ scope }) => Object.keys(scope.globals).forEach(name => names.add(name)),
    MemberExpression: addMember,
    OptionalMemberExpression: addMember,
    ObjectProperty: ({ node }) => void names.add(`${nameOf(node.key)}:`),
    StringLiteral({ node }) {
      if (node.value.includes('{{')) names.add(node.value);
    },
  });
  return names;
}

export function hermesGaps(source: Source): string[] {
  return [...namesUsed(source)]
    .filter(name => GAPS.some(gap => gap.test(name)))
    .map(name => `${source.path} uses ${name}`);
}
