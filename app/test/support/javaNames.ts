// Reads Java and Kotlin by pattern, as far as it takes to see which of React Native's names a library relies on.
import {globSync} from 'node:fs';
import path from 'node:path';
import {captures, inModules, read, withoutComments} from './tools';

const javaRoot = inModules('react-native/ReactAndroid/src/main/java');
const reactName = /\bcom\.facebook\.react((?:\.[a-z]\w*)*)\.([A-Z]\w*)/g;
/** Written by codegen or by the Android build. */
const generated = /^(R|BuildConfig|\w+Manager(Delegate|Interface))$/;

/** By class name, the file that declares it. */
const classes = new Map<string, {folder: string; code: string}[]>();
for (const file of globSync('com/facebook/react/**/*.{java,kt}', {
  cwd: javaRoot,
})) {
  const code = withoutComments(read(path.join(javaRoot, file)));
  const folder =
    captures(code, /^package com\.facebook\.react([\w.]*)/gm)[0] ?? '';
  const own = path.parse(file).name;
  const declared = captures(
    code,
    /\b(?:class|interface|object|enum|typealias) ([A-Z]\w*)/g,
  );
  for (const name of new Set([
    ...declared,
    `${own}Kt`,
    ...captures(code, /@file:JvmName\("(\w+)/g),
  ])) {
    classes.set(name, [...(classes.get(name) ?? []), {folder, code}]);
  }
}

/** Java reaches a Kotlin property through `getX` and `setX`. */
function declares(code: string, member: string): boolean {
  const property = member.replace(/^[gs]et([A-Z])/, (_, first) =>
    first.toLowerCase(),
  );
  return new RegExp(`\\b${member}\\b|\\bva[lr] ${property}\\b`).test(code);
}

/** Undefined where the class extends one of Android's, whose source is not here. */
function hasMember(name: string, member: string): boolean | undefined {
  const code = classes
    .get(name)
    ?.map(file => file.code)
    .join('\n');
  if (code === undefined || declares(code, member)) {
    return code === undefined ? undefined : true;
  }
  const heading = captures(
    code,
    new RegExp(`(?:class|interface|object) ${name}\\b([^{]*)`, 'g'),
  ).join(' ');
  const parents = captures(
    heading.replace(/\([^()]*\)|<[^<>]*>|@\w+/g, ''),
    /\b([A-Z]\w+)/g,
  ).filter(parent => parent !== name);
  const answers = parents.map(parent => hasMember(parent, member));
  return (
    answers.includes(true) || (answers.includes(undefined) ? undefined : false)
  );
}

/** Every object has these, or Kotlin lends them. */
const builtIn =
  /^(class|Companion|INSTANCE|this|getClass|toString|equals|hashCode|values|valueOf|name|ordinal|let|also|apply|run|takeIf)$/;

/** The functions that Kotlin code adds to other classes. */
export const extensionsIn = (code: string): string[] =>
  captures(code, /\bfun (?:<[^>]*> )?[\w.?]+\.(\w+)\(/g);

/** The classes that the code names, and the members that it calls on them or on variables of their type. */
export function missingNames(
  source: string,
  extensions: string[] = [],
): string[] {
  const code = withoutComments(source);
  const missing = new Set<string>();
  for (const [whole, folder, name = ''] of code.matchAll(reactName)) {
    if (generated.test(name)) {
      continue;
    }
    if (!classes.get(name)?.some(file => file.folder === folder)) {
      missing.add(whole);
      continue;
    }
    const variables = [
      ...captures(code, new RegExp(`\\b${name} ([a-z]\\w*)\\s*[=;,)]`, 'g')),
      ...captures(code, new RegExp(`\\b([a-z]\\w*): ${name}\\b(?!\\.)`, 'g')),
    ];
    // Left out where the name is also given another type.
    const sure = variables.filter(
      variable =>
        !new RegExp(
          `\\b(?!${name}\\b)[A-Z]\\w* ${variable}\\b|> ${variable}\\b|\\b${variable}: (?!${name}\\b)|\\bva[lr] ${variable} =`,
        ).test(code),
    );
    const calls = [
      ...captures(code, new RegExp(`\\b${name}\\.(\\w+)`, 'g')),
      ...sure.flatMap(variable =>
        captures(
          code,
          new RegExp(`(?<![.\\w])${variable}\\??\\.(\\w+)\\(`, 'g'),
        ),
      ),
    ];
    calls
      .filter(
        member =>
          !builtIn.test(member) &&
          !extensions.includes(member) &&
          hasMember(name, member) === false,
      )
      .forEach(member => missing.add(`${name}.${member}`));
  }
  return [...missing];
}

const everyFile = [
  ...new Set([...classes.values()].flat().map(file => file.code)),
];

/** The members that the code looks up by reflection, and that no class of React Native has. */
export const missingByReflection = (source: string): string[] =>
  captures(
    withoutComments(source),
    /\.get(?:Declared)?(?:Method|Field)\(\s*"(\w+)"/g,
  ).filter(member => !everyFile.some(code => declares(code, member)));
