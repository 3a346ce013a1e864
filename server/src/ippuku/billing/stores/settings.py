"""Store settings, from variables such as APP_STORE__BUNDLE_ID and GOOGLE_PLAY__PACKAGE_NAME."""

from pydantic import BaseModel, FilePath
from pydantic_settings import BaseSettings


class AppStoreSettings(BaseModel):
    bundle_id: str
    app_apple_id: int
    """The app's numeric Apple ID in App Store Connect."""


class GooglePlaySettings(BaseModel):
    package_name: str
    service_account_file: FilePath
    """The JSON key of a service account that may view financial data and manage orders."""
    api_url: str = "https://androidpublisher.googleapis.com"


class StoreSettings(BaseSettings, env_nested_delimiter="__", env_ignore_empty=True):
    app_store: AppStoreSettings | None = None
    google_play: GooglePlaySettings | None = None
