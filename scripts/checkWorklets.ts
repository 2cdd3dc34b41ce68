/**
 * On a phone, a worklet that calls an ordinary function crashes the UI thread. The browser and Jest run both on one thread
 * and hide that, so this check resolves every call inside a worklet to its declaration.
 */
import { relative } from 'node:path';
import ts from 'typescript';
import { runCommand } from './lib/command';

const WORKLET_HOOKS = ['useAnimatedReaction', 'useAnimatedStyle', 'useDerivedValue'];
const GESTURE_CALLBACK_PATTERN = /^Gesture\..*\.on[A-Z]\w+$/s;

/** The JavaScript built-ins, and the libraries whose functions are worklets. */
const UI_THREAD_FILE_PATTERN = /node_modules\/(typescript\/lib\/lib\.es|react-native-reanimated\/|react-native-worklets\/)/;

function takesWorklets({ expression }: ts.CallExpression): boolean {
    return WORKLET_HOOKS.includes(expression.getText()) || GESTURE_CALLBACK_PATTERN.test(expression.getText());
}

/** The Babel plugin converts a function that has the directive, or that is written inline in a call that takes worklets. */
function isWorklet(node: ts.Node): boolean {
    if (!ts.isArrowFunction(node) && !ts.isFunctionDeclaration(node)) return false;
    const hasDirective = /^{\s*'worklet';/.test(node.body?.getText() ?? '');
    return hasDirective || (ts.isCallExpression(node.parent) && takesWorklets(node.parent));
}

function isOnUiThread(node: ts.Node | undefined): boolean {
    if (node === undefined) return false;
    return UI_THREAD_FILE_PATTERN.test(node.getSourceFile().fileName) || ts.findAncestor(node, isWorklet) !== undefined;
}

/** Returns the expressions under `node` whose value the UI thread calls. */
function listUiThreadCallees(node: ts.Node): ts.Expression[] {
    const callees = node.getChildren().flatMap(listUiThreadCallees);
    if (!ts.isCallExpression(node)) return callees;
    if (isOnUiThread(node)) return [node.expression, ...callees];
    return takesWorklets(node) ? [...node.arguments, ...callees] : callees;
}

runCommand(() => {
    const { config } = ts.readConfigFile('tsconfig.json', ts.sys.readFile);
    const { fileNames, options } = ts.parseJsonConfigFileContent({ ...config, include: ['app', 'src'] }, ts.sys, process.cwd());
    const program = ts.createProgram(fileNames, options);
    const checker = program.getTypeChecker();

    const sourceFiles = program.getSourceFiles().filter((sourceFile) => fileNames.includes(sourceFile.fileName));
    const callees = sourceFiles.flatMap(listUiThreadCallees);
    const violations = callees
        .filter(
            (callee) => !isOnUiThread(checker.getTypeAtLocation(callee).getNonNullableType().getCallSignatures()[0]?.declaration)
        )
        .map((callee) => `${relative('.', callee.getSourceFile().fileName)}: ${callee.getText()} is not a worklet`);

    if (violations.length > 0) throw new Error(violations.join('\n'));
    console.log(`All ${callees.length} calls on the UI thread resolve to worklets.`);
});
