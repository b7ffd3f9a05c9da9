const { availableParallelism } = require('node:os');

// A worker's test server opens up to 18 connections, and PostgreSQL allows 100 by default.
module.exports = Math.min(availableParallelism(), 4);
