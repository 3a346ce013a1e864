"""The metadata of every table. Importing a models module registers its tables."""

import ippuku.auth.models
import ippuku.billing.models
import ippuku.chat.models
import ippuku.codes.models
import ippuku.deck.models
import ippuku.locations.models
import ippuku.matches.models
import ippuku.moderation.models
import ippuku.photos.models
import ippuku.plans.models
import ippuku.safety.models
import ippuku.users.models  # noqa: F401
from ippuku.core.models import Base

metadata = Base.metadata
