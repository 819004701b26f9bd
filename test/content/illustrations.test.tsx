import { render, screen } from '@testing-library/react-native';

import { CulpritIllustration } from '@/components/illustrations/CulpritIllustration';
import { SkinMarkIllustration } from '@/components/illustrations/SkinMarkIllustration';
import { TickRemovalIllustration } from '@/components/illustrations/TickRemovalIllustration';
import { ARTICLES } from '@/content/articles';

// react-native-svg passes an element's id to its native view as the `name` prop.
function getDefinitionIds() {
  return screen.container
    .queryAll((element) => /Gradient|ClipPath/.test(element.type))
    .map((element) => element.props.name);
}

test('two instances of a drawing share no gradient or clip id', async () => {
  await render(
    <>
      <CulpritIllustration culpritCode="flea" size={48} />
      <CulpritIllustration culpritCode="flea" size={48} />
    </>,
  );

  const definitionIds = getDefinitionIds();
  expect(definitionIds.length).toBeGreaterThan(0);
  expect(new Set(definitionIds).size).toBe(definitionIds.length);
});

test('a drawing is hidden from screen readers', async () => {
  await render(<CulpritIllustration culpritCode="flea" size={48} />);

  expect(screen.root).toHaveProp('aria-hidden', true);
});

// react-native-svg reports an invalid color or gradient offset only through console.warn.
test.each([
  ...Object.values(ARTICLES).flatMap(({ code }) => [
    { name: `${code} culprit`, element: <CulpritIllustration culpritCode={code} size={48} /> },
    { name: `${code} mark`, element: <SkinMarkIllustration mark={code} skinTone="dark" /> },
  ]),
  { name: 'bullseye mark', element: <SkinMarkIllustration mark="bullseye" skinTone="light" /> },
  ...(['grip', 'pull', 'clean', 'leave', 'freeze', 'wait'] as const).map((drawing) => ({
    name: `${drawing} step`,
    element: <TickRemovalIllustration drawing={drawing} size={96} />,
  })),
])('the $name drawing renders without a warning', async ({ element }) => {
  const warnSpy = jest.spyOn(console, 'warn');

  await render(element);

  expect(warnSpy).not.toHaveBeenCalled();
});
