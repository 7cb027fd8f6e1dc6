// The sheet library's web build imports a CSS file, which Metro cannot load.
const appTransformer = require("react-native-svg-transformer/react-native")

function convertCssToModule(css) {
  return `
    const style = document.createElement("style")
    style.textContent = ${JSON.stringify(css)}
    document.head.append(style)
  `
}

module.exports.transform = (file) =>
  appTransformer.transform(
    file.filename.endsWith(".css")
      ? { ...file, src: convertCssToModule(file.src) }
      : file
  )
