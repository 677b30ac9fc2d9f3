/** Evaluates iOS layouts in the JavaScript runtime that the widget extension itself runs. */
import { execFileSync } from 'node:child_process';
import { existsSync, mkdirSync, readFileSync, renameSync } from 'node:fs';
import path from 'node:path';
import vm from 'node:vm';

import { version } from 'expo-widgets/package.json';

export type WidgetNode = { type: string; props: Record<string, unknown> };

const REPOSITORY_ROOT = path.resolve(__dirname, '..');
const BUNDLE_PATH = path.join(REPOSITORY_ROOT, `node_modules/.cache/widget-runtime-${version}.js`);

function readRuntimeBundle(): string {
  if (!existsSync(BUNDLE_PATH)) {
    // Both presets may build at once, so each writes its own file first.
    const outputPath = `${BUNDLE_PATH}.${process.pid}`;
    mkdirSync(path.dirname(BUNDLE_PATH), { recursive: true });
    execFileSync(
      process.execPath,
      ['node_modules/expo-widgets/scripts/build-bundle.mjs', '.', '--bundle-output', outputPath],
      { cwd: REPOSITORY_ROOT, env: { ...process.env, NODE_ENV: 'production' }, stdio: 'pipe' },
    );
    renameSync(outputPath, BUNDLE_PATH);
  }
  return readFileSync(BUNDLE_PATH, 'utf8');
}

let runtime: vm.Context | undefined;

/** `layout` is a `'widget'` function, which Babel has replaced with its source text. */
export function renderInRuntime<Tree = WidgetNode>(
  layout: unknown,
  props: object,
  environment: object = {},
): Tree {
  if (!runtime) {
    runtime = vm.createContext({ console });
    vm.runInContext(readRuntimeBundle(), runtime);
  }
  const renderCall = `__expoWidgetRender(${JSON.stringify(props)}, ${JSON.stringify(environment)})`;
  const script = `globalThis.__expoWidgetLayout = (${layout}); JSON.stringify(${renderCall})`;
  return JSON.parse(vm.runInContext(script, runtime));
}

export function listNodes(tree: unknown): WidgetNode[] {
  if (Array.isArray(tree)) return tree.flatMap(listNodes);
  if (typeof tree !== 'object' || tree === null) return [];
  const node = tree as WidgetNode;
  return [node, ...listNodes(node.props.children)];
}
