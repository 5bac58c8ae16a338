import { mentions, need, type Checks } from './check';
import { filesIn, packageJson, read } from './project';

function* pins(): Iterable<string> {
  const { dependencies, devDependencies } = packageJson;
  const all = Object.entries({ ...dependencies, ...devDependencies });
  for (const [name, version] of all) {
    yield* need(/^\d/.test(version), `${name} is not pinned: ${version}`);
  }
}

function* patches(): Iterable<string> {
  for (const patch of filesIn('patches', /\.patch$/)) {
    const [, file, hunks] = read(patch).split(/^\+\+\+ b\/(.+)$/m);
    const installed = read(file);
    for (const [, removed] of hunks.matchAll(/^-(.*\S.*)$/gm)) {
      yield* need(!installed.includes(removed), `${patch} is not applied`);
    }
  }
}

function* licences(): Iterable<string> {
  const page = 'docs/licences.md';
  const names = Object.keys(packageJson.dependencies);
  const quoted = names.map(name => `\`${name}\``);
  yield* mentions(page, read(page), quoted);
}

export const packageChecks: Checks = {
  'Packages are pinned': pins,
  'Packages are patched': patches,
  'Packages in the app have their licence listed': licences,
};
