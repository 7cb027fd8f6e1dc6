import type { TextProps } from "react-native"

type ReactFiber = {
  type: unknown
  memoizedProps: TextProps | null
  return: ReactFiber | null
}

/**
 * Sizes the text on screen as a phone does at `fontScale`, and returns the
 * function that restores it. Runs in the page, so it cannot use an import.
 */
export function scaleText(fontScale: number): () => void {
  // react-native-web keeps the scaling props out of the DOM, so they are read
  // from the components between the element and its parent element. The copy
  // that a sheet measures has no fiber, and is replaced when the original changes.
  function getTextProps(element: HTMLElement): TextProps {
    const elementFiber = Object.entries(element).find(([key]) =>
      key.startsWith("__reactFiber")
    )?.[1]
    let props: TextProps = {}
    let fiber: ReactFiber | null = elementFiber?.return
    while (fiber && typeof fiber.type !== "string") {
      props = { ...fiber.memoizedProps, ...props }
      fiber = fiber.return
    }
    return props
  }

  // Every size is read first, since a nested text inherits from its parent.
  const texts = [
    ...document.querySelectorAll<HTMLElement>("[dir=auto], [dir=auto] span"),
  ].map((element) => ({
    element,
    props: getTextProps(element),
    fontSize: getComputedStyle(element).fontSize,
    lineHeight: getComputedStyle(element).lineHeight,
    inlineStyle: {
      fontSize: element.style.fontSize,
      lineHeight: element.style.lineHeight,
    },
  }))

  function getMultiplier(props: TextProps): number {
    if (props.allowFontScaling === false) return 1
    return Math.min(fontScale, props.maxFontSizeMultiplier || fontScale)
  }

  for (const { element, props, fontSize, lineHeight } of texts) {
    element.style.fontSize = `calc(${getMultiplier(props)} * ${fontSize})`
    element.style.lineHeight = `calc(${getMultiplier(props)} * ${lineHeight})`
  }

  // All are measured first, since shrinking one text resizes its siblings.
  const overflowingTexts = texts
    .filter(
      ({ element, props }) =>
        props.adjustsFontSizeToFit && element.scrollWidth > element.clientWidth
    )
    .map(({ element: { style, clientWidth, scrollWidth } }) => ({
      style,
      fitRatio: (clientWidth - 1) / scrollWidth,
    }))
  for (const { style, fitRatio } of overflowingTexts) {
    style.fontSize = `calc(${fitRatio} * ${style.fontSize})`
  }

  return () => {
    for (const { element, inlineStyle } of texts) {
      Object.assign(element.style, inlineStyle)
    }
  }
}
