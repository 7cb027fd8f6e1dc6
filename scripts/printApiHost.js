// Prints the host of API_URL, whose links Gradle and CocoaPods declare as the app's.
const { URL } = require("node:url")

require("dotenv").config({ path: `${__dirname}/../.env`, quiet: true })

console.log(new URL(process.env.API_URL || "http://localhost").hostname)
