from apps.common.errors import InvalidFieldError


def validate_coordinates(lat: float, lng: float, *, field_prefix: str = "") -> None:
    # NaN fails both range checks.
    if not -90 <= lat <= 90:
        raise InvalidFieldError(f"{field_prefix}lat", "Latitude must be between -90 and 90.")
    if not -180 <= lng <= 180:
        raise InvalidFieldError(f"{field_prefix}lng", "Longitude must be between -180 and 180.")
    # GPS receivers report 0,0 when they have no fix.
    if lat == 0 and lng == 0:
        raise InvalidFieldError(f"{field_prefix}lat", "0, 0 is not a real position.")
