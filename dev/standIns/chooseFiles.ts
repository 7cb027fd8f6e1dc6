/** Opens the browser's file chooser. Resolves to no files when it is cancelled. */
export function chooseFiles(options: {
  accept: string
  multiple: boolean
}): Promise<File[]> {
  const input = document.createElement("input")
  Object.assign(input, { type: "file", ...options })
  return new Promise((resolve) => {
    input.onchange = () => resolve([...(input.files ?? [])])
    input.oncancel = () => resolve([])
    input.click()
  })
}
