import { detectHazard } from "../hazards"

test.each([
  "I smell gas by the range",
  "GAS LEAK",
  "strong odor of natural gas",
  "the gas line is leaking",
  "won't light and smells like gas",
  "rotten egg smell",
  "Huele mucho a gas",
  "no prende, hay una fuga de gas",
])("%s is a gas hazard", (text) => {
  expect(detectHazard(text)).toBe("gas")
})

test.each([
  "fryer caught fire",
  "outlet is sparking",
  "it won’t stop smoking",
  "smells like burning plastic",
  "sale humo del motor",
  "el enchufe echa chispas",
  "huele a quemado",
  "se prendió fuego",
])("%s is a fire hazard", (text) => {
  expect(detectHazard(text)).toBe("fire")
})

test.each([
  "gas fryer won't heat",
  "the gasket is leaking",
  "no gas smell",
  "no smoke or sparks",
  "igniter is not sparking",
  "burner fails to fire",
  "fire extinguisher expired",
  "smoke detector is chirping",
  "wood-fired oven has a cracked stone",
  "no huele a gas",
  "el detector de humo pita",
  "revisar el sistema contra incendios",
])("%s is not a hazard", (text) => {
  expect(detectHazard(text)).toBeNull()
})
