"""Create the database in DATABASE_URL if it is missing, and check that REDIS_URL answers."""

import argparse
import getpass
import os
import sys

import psycopg
import redis
from psycopg import sql
from psycopg.conninfo import conninfo_to_dict

CONNECT_TIMEOUT_SECONDS = 5


def create_database(database_url: str, *, recreate: bool) -> None:
    database_name = str(conninfo_to_dict(database_url)["dbname"])
    identifier = sql.Identifier(database_name)
    with psycopg.connect(
        database_url,
        dbname="postgres",
        autocommit=True,
        connect_timeout=CONNECT_TIMEOUT_SECONDS,
    ) as connection:
        if recreate:
            connection.execute(
                sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)").format(identifier)
            )
        query = "SELECT 1 FROM pg_database WHERE datname = %s"
        if connection.execute(query, [database_name]).fetchone() is None:
            connection.execute(sql.SQL("CREATE DATABASE {}").format(identifier))


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--recreate", action="store_true", help="drop the database first")
    arguments = parser.parse_args()
    try:
        create_database(os.environ["DATABASE_URL"], recreate=arguments.recreate)
        if redis_url := os.environ.get("REDIS_URL"):
            redis.Redis.from_url(redis_url, socket_connect_timeout=CONNECT_TIMEOUT_SECONDS).ping()
    except psycopg.Error as error:
        sys.exit(
            f"Cannot use PostgreSQL at DATABASE_URL ({str(error).splitlines()[0]}). "
            "Start PostgreSQL 15 or later and create a login: "
            f"sudo -u postgres createuser --createdb --createrole {getpass.getuser()}"
        )
    except redis.RedisError as error:
        sys.exit(f"Cannot use Redis at REDIS_URL ({error}). Start Redis or unset REDIS_URL.")


if __name__ == "__main__":
    main()
