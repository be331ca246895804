import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { parseSync, transformSync, traverse } from '@babel/core';

const BABEL_OPTIONS = { configFile: false, parserOpts: { plugins: ['typescript', 'jsx'] } };
const WORKLET_PACKAGES = ['react-native-reanimated', 'react-native-worklets', 'react-native-gesture-handler'];

const programsByFilePath = new Map();

/**
 * Returns the file's syntax tree after the worklets plugin, which rewrites each worklet as
 * `(function nameFactory({ ...closure }) { ...worklet })({ ...closure })`.
 */
function getProgram(filePath) {
  if (!programsByFilePath.has(filePath)) {
    const options = { ...BABEL_OPTIONS, filename: filePath };
    const plugins = ['react-native-worklets/plugin'];
    const { code } = transformSync(readFileSync(filePath, 'utf8'), { ...options, plugins });
    traverse(parseSync(code, options), { Program: (program) => void programsByFilePath.set(filePath, program) });
  }
  return programsByFilePath.get(filePath);
}

/** A worklet's declaration is a factory call, so a function declaration or expression is never a worklet. */
function isNonWorkletFunction({ path: declaration }, filePath) {
  if (!declaration.parentPath.isImportDeclaration()) {
    return declaration.isFunctionDeclaration() || declaration.get('init').isFunction();
  }
  const source = declaration.parent.source.value;
  if (!source.startsWith('.')) return !WORKLET_PACKAGES.includes(source);
  const modulePath = path.resolve(path.dirname(filePath), source);
  const sourcePath = [`${modulePath}.ts`, `${modulePath}.tsx`].find(existsSync);
  return isNonWorkletFunction(getProgram(sourcePath).scope.getBinding(declaration.node.imported.name), sourcePath);
}

function isScheduledOnRN({ key, parent }) {
  return key === 0 && parent.callee?.name === 'scheduleOnRN';
}

function isInParameters(reference, factory) {
  const parameter = reference.find(({ listKey }) => listKey === 'params');
  return parameter?.parentPath.getFunctionParent() === factory;
}

function findCaptureFault(factoryCall, name, filePath) {
  const factory = factoryCall.get('callee');
  const binding = factoryCall.scope.getBinding(name);
  if (binding === undefined) return 'is not declared';

  const isSameFunction = binding.scope.getFunctionParent() === factoryCall.scope.getFunctionParent();
  const isLater = binding.kind !== 'hoisted' && binding.path.node.end > factoryCall.node.start;
  if (isSameFunction && isLater) return 'is declared after the worklet';

  const references = factory.scope.getBinding(name).referencePaths.filter((reference) => {
    return reference.getFunctionParent() !== factory;
  });
  if (references.some((reference) => isInParameters(reference, factory))) return 'is used in a default parameter';
  if (isNonWorkletFunction(binding, filePath) && !references.every(isScheduledOnRN)) return 'is not a worklet';
  return null;
}

/** Lists the captures in `filePath` that fail on the UI runtime, but work in Jest and in a browser. */
export function listWorkletFaults(filePath) {
  const faults = [];
  getProgram(filePath).traverse({
    CallExpression(call) {
      if (!call.node.callee.id?.name.endsWith('Factory')) return;
      const isJsGestureCallback = call.listKey === 'arguments' && call.parentPath.toString().includes('.runOnJS(true)');
      if (isJsGestureCallback) return;
      for (const { key } of call.node.arguments[0].properties) {
        const fault = findCaptureFault(call, key.name, filePath);
        if (fault !== null) faults.push(`${path.basename(filePath)}: ${key.name} ${fault}`);
      }
    },
  });
  return faults;
}
