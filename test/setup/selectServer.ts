// A worker without a server of its own keeps the one that started last.
const workerApiUrl = process.env[`TEST_API_URL_${process.env.JEST_WORKER_ID}`]
if (workerApiUrl) process.env.TEST_API_URL = workerApiUrl
