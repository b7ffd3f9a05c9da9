const { availableParallelism } = require('node:os');

// A test server opens up to 19 connections: 6 for requests, 7 for jobs, 2 for fixtures,
// and one each for events, health, the master key and clean-up. Four workers and one
// test's second server fit in the 97 that PostgreSQL gives ordinary users by default.
// The suites that a script runs together also have four workers in all.
module.exports = Math.min(availableParallelism(), 4);
