import * as swiftUi from '@expo/ui/swift-ui';
import * as modifiers from '@expo/ui/swift-ui/modifiers';
import { render } from '@testing-library/react-native';
import type { LiveActivityComponent, LiveActivityLayout } from 'expo-widgets';
import { jsx, jsxs } from 'react/jsx-runtime';

/** The globals of the widget extension's runtime. */
const RUNTIME_GLOBALS = { ...swiftUi, ...modifiers, _jsx: jsx, _jsxs: jsxs };

/**
 * Evaluates a layout as the widget extension does: from the source text that Babel has made of it,
 * outside its module, with props parsed from JSON. Returns the texts and the progress of each region.
 */
export function renderLayout(layoutSource: string, propsJson: string, isStale = false) {
  const createLayout = new Function(...Object.keys(RUNTIME_GLOBALS), `return ${layoutSource}`);
  const layout: LiveActivityComponent = createLayout(...Object.values(RUNTIME_GLOBALS));
  const regions = layout(JSON.parse(propsJson), { colorScheme: 'dark', isStale });

  const entries = Object.entries(regions).map(([name, element]) => {
    const { UNSAFE_root: root } = render(<>{element}</>);
    const texts = root.findAllByType(swiftUi.Text).map(({ props }) => props.children);
    const progress = root.findAllByType(swiftUi.ProgressView).map(({ props }) => props.value);
    return [name, [...texts, ...progress]];
  });
  return Object.fromEntries(entries) as Record<keyof LiveActivityLayout, (string | number)[]>;
}
