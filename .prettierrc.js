module.exports = {
  printWidth: 80,
  semi: false,
  trailingComma: "es5",
}
