-- Run as a PostgreSQL superuser, before the first migration or a restore:
--   psql --set=password=PASSWORD < deploy/roles.sql
\set ON_ERROR_STOP on

-- Owns the tables.
CREATE ROLE millrace LOGIN PASSWORD :'password';
-- Requests switch to this role, which row-level security restricts.
CREATE ROLE millrace_app NOLOGIN ADMIN millrace;
-- Locale C would leave non-Latin text out of the search indexes.
CREATE DATABASE millrace OWNER millrace TEMPLATE template0 ENCODING 'UTF8' LOCALE 'C.UTF-8';
