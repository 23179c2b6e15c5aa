import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { basename } from 'node:path';
import { test } from 'node:test';
import ts from 'typescript';
import { run } from '../support/command';
import { fromRoot } from '../support/paths';

const KOTLIN = 'modules/handset/android/src/main/java/app/goodcheck/handset';
const read = (path) => readFileSync(fromRoot('apps/mobile', path), 'utf8');
const found = (text, pattern) => [...text.matchAll(pattern)].map(([, name]) => name);

/** Each member of a TypeScript interface, with the number of arguments that it takes. */
function membersOf(path, name) {
  const { statements } = ts.createSourceFile(path, read(path), ts.ScriptTarget.Latest);
  const { members } = statements.find((statement) => statement.name?.text === name);
  return Object.fromEntries(
    members.map(({ name, type }) => [
      name.text,
      { takes: type.parameters?.length, async: type.type?.typeName?.text === 'Promise' },
    ]),
  );
}

function assertIsLoaded(module) {
  const [name] = found(module, /\bName\("(\w+)"/g);
  assert.ok(read('src/platform/handset/handset.ts').includes(`<${name}>('${name}')`));
}

test('the Android module has the functions and events that the TypeScript expects', () => {
  const kotlin = read(`${KOTLIN}/HandsetModule.kt`);
  const { addListener, ...functions } = membersOf('src/platform/handset/port.ts', 'Handset');
  const declared = [...kotlin.matchAll(/(Async)?Function\("(\w+)"\) \{(?:(.*?)->)?/g)].map(
    ([, async, name, parameters = '']) => [
      name,
      { takes: parameters.split(':').length - 1, async: !!async },
    ],
  );
  assert.deepEqual(Object.fromEntries(declared), functions);

  const events = Object.keys(membersOf('src/platform/handset/port.ts', 'HandsetEvents')).sort();
  assert.deepEqual(found(/Events\(.*?\)/s.exec(kotlin)[0], /"(\w+)"/g).sort(), events);
  assert.deepEqual(found(kotlin, /sendEvent\("(\w+)"/g).sort(), events);
  assertIsLoaded(kotlin);
});

for (const path of [`${KOTLIN}/ProximityModule.kt`, 'modules/handset/ios/ProximityModule.swift']) {
  test(`${basename(path)} has the functions that the TypeScript expects`, () => {
    assert.deepEqual(
      found(read(path), /AsyncFunction\("(\w+)"/g),
      Object.keys(membersOf('src/platform/handset/port.ts', 'Proximity')),
    );
    assertIsLoaded(read(path));
  });
}

test('the C++ module has the functions that the TypeScript expects', () => {
  const declared = [
    ...read('modules/opus/cpp/OpusModule.cpp').matchAll(/methodMap_\["(\w+)"\] = \{(\d)/g),
  ];
  assert.deepEqual(
    Object.fromEntries(
      declared.map(([, name, takes]) => [name, { takes: Number(takes), async: false }]),
    ),
    membersOf('src/platform/audio/phone/opus.ts', 'OpusModule'),
  );
  assert.deepEqual(
    found(read('modules/opus/cpp/OpusModule.h'), /kModuleName = "(\w+)"/g),
    found(read('src/platform/audio/audio.ts'), />\('(\w+)'/g),
  );
});

test('each class that the manifest or the module config names exists', () => {
  const sources = readdirSync(fromRoot('apps/mobile', KOTLIN)).map((file) =>
    read(`${KOTLIN}/${file}`),
  );
  const classes = found(sources.join('\n'), /^class (\w+)/gm);
  const named = ['expo-module.config.json', 'android/src/main/AndroidManifest.xml'].flatMap(
    (file) => found(read(`modules/handset/${file}`), /app\.goodcheck\.handset\.(\w+)/g),
  );
  assert.notEqual(named.length, 0);
  assert.deepEqual(
    named.filter((name) => !classes.includes(name)),
    [],
  );
});

test('the Kotlin passes ktlint', () =>
  assert.doesNotReject(run('ktlint', ['--relative', `apps/mobile/${KOTLIN}`])));
