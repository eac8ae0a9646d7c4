from django.db import migrations

from apps.common.row_security import allow_reading

# A trigger covers bulk writes too. A random token, unlike a counter, never repeats on rollback.
CREATE_TRIGGER = """
CREATE FUNCTION replace_catalog_revision() RETURNS trigger LANGUAGE plpgsql AS $$ BEGIN
    INSERT INTO catalog_catalogrevision (id, token) VALUES (1, gen_random_uuid())
        ON CONFLICT (id) DO UPDATE SET token = excluded.token;
    RETURN NULL;
END $$;
CREATE TRIGGER replace_catalog_revision BEFORE INSERT OR UPDATE OR DELETE ON catalog_product
    FOR EACH STATEMENT EXECUTE FUNCTION replace_catalog_revision();
"""


class Migration(migrations.Migration):
    dependencies = [("catalog", "0002_row_security")]

    operations = [
        allow_reading("catalog_catalogrevision"),
        migrations.RunSQL(
            CREATE_TRIGGER, reverse_sql="DROP FUNCTION replace_catalog_revision CASCADE;"
        ),
    ]
