import { mentionsHazard } from "../hazards"

test.each([
  "The gas wont stop leaking",
  "Flames are coming out of the back",
  "Carbon monoxide alarm is going off",
  "Se está saliendo el gas",
  "rotten egg smell",
  "it won’t stop smoking",
  "smells like burning plastic",
  "the mixer gave me a shock",
  "water dripping into the electrical panel",
  "se prendió el aceite",
  "el enchufe echa chispas",
  "la batidora da toques",
])("%s mentions a hazard", (text) => {
  expect(mentionsHazard(text)).toBe(true)
})

test.each([
  "the gasket is leaking",
  "the left burner knob is loose",
  "hay humedad en la pared",
  "el empaque está gastado",
])("%s mentions no hazard", (text) => {
  expect(mentionsHazard(text)).toBe(false)
})
