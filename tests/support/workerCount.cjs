const { availableParallelism } = require('node:os');

// A worker's test server opens up to 17 connections, and PostgreSQL allows 100 by default.
module.exports = Math.min(availableParallelism(), 4);
